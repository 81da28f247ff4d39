import { escapeText } from 'entities/escape';

/** Entry HTML with one paragraph for each line of `text`. */
export function convertTextToHtml(text: string): string {
  return text
    .split(/\r?\n/)
    .map((line) => `<p>${escapeText(line)}</p>`)
    .join('');
}
