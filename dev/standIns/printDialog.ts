const FRAME_ID = 'print-frame';

/** Opens the browser's print dialog, which can also save a PDF. */
export function printHtml(html: string): void {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}
