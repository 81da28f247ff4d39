import { SYSTEM_FONT_LANGUAGES, type UiLanguage } from '../constants/languages';
import type { PageLayout, PrintAssetName } from '../types/services/printing';

type FontDataUris = Record<Exclude<PrintAssetName, 'cover'>, string>;

const TEXT_COLOR = '#2C2C2C';
const SECONDARY_TEXT_COLOR = '#646862';
const ACCENT_COLOR = '#5A6B52';
const RULE_COLOR = '#8B9D83';

const BASE_RULES = `
* { margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; }
body {
  font: 10.5pt/17pt JournalSerif, serif; color: ${TEXT_COLOR};
  overflow-wrap: break-word; orphans: 2; widows: 2;
}
h1, h2, h4 { font-weight: 400; }
h1 { font-size: 30pt; line-height: 40pt; }
hr { width: 28pt; margin: 14pt auto; border: 0; border-top: 0.5pt solid ${RULE_COLOR}; }
.overline { font: 600 7.5pt/14pt JournalSans, sans-serif; color: ${ACCENT_COLOR}; }
.period { font-size: 12.5pt; line-height: 20pt; }
.details { font-size: 10pt; color: ${SECONDARY_TEXT_COLOR}; }
/* Scripts without an italic face stay upright. */
h4, blockquote, footer, .period, .chapter .details { font-style: italic; font-synthesis: none; }

.title-block { margin-bottom: 32pt; text-align: center; }
.title-page { padding-top: 20pt; text-align: center; }
.title-page img {
  display: block; width: 162pt; height: 223pt; margin: 0 auto 30pt;
  border-radius: 81pt 81pt 3pt 3pt;
}
.imprint { margin-top: 52pt; font-size: 8pt; letter-spacing: 2pt; text-transform: uppercase; }

.chapter { break-before: page; }
.chapter > header { padding: 20pt 0 10pt; text-align: center; }
.chapter > header .overline { font-size: 8pt; }
h2 { font-size: 26pt; line-height: 38pt; }

article + article { margin-top: 16pt; }
/* WebKit ignores break-after: avoid, so the header also reserves the height of two lines. */
article > header {
  break-inside: avoid; break-after: avoid; padding-bottom: 37pt; margin-bottom: -34pt;
}
h4 { font-size: 11.5pt; line-height: 19pt; }
p, blockquote { white-space: pre-wrap; unicode-bidi: plaintext; }
p { min-height: 17pt; }
article > :is(p, ul, ol, blockquote) + :is(p, ul, ol) { margin-top: 6pt; }
ul, ol { padding-inline-start: 20pt; }
blockquote {
  padding-inline-start: 10pt; border-inline-start: 1.5pt solid ${RULE_COLOR};
  color: ${SECONDARY_TEXT_COLOR};
}
footer { break-before: avoid; font-size: 8.5pt; color: ${SECONDARY_TEXT_COLOR}; }`;

/** These scripts have no capitals, and letter spacing would break their joined letters. */
const SYSTEM_FONT_RULES = '.overline:not(.imprint) { font-size: 9pt; }';

const EMBEDDED_FONT_RULES = `
.overline { text-transform: uppercase; }
h3 { letter-spacing: 0.7pt; }
.chapter > header .overline { letter-spacing: 2pt; }`;

function renderFontFace(family: string, dataUri: string, descriptors = ''): string {
  // With `swap`, a page that is printed before the font has loaded still shows its text.
  return `@font-face {
    font-family: ${family}; src: url("${dataUri}"); font-display: swap; ${descriptors}
  }`;
}

/** The page size, margins and page numbers, for renderers that support `@page`. */
export function renderPageRules({ widthPt, heightPt, marginPt }: PageLayout): string {
  return `
@page {
  size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt;
  @bottom-center {
    content: counter(page); font: 8.5pt JournalSerif, serif; color: ${SECONDARY_TEXT_COLOR};
  }
}
@page :first { @bottom-center { content: none; } }`;
}

export function renderStyleSheet(language: UiLanguage, fonts: FontDataUris): string {
  return [
    renderFontFace('JournalSerif', fonts.serifRegular),
    renderFontFace('JournalSerif', fonts.serifItalic, 'font-style: italic;'),
    renderFontFace('JournalSerif', fonts.serifBold, 'font-weight: 700;'),
    renderFontFace('JournalSans', fonts.sansSemiBold, 'font-weight: 600;'),
    BASE_RULES,
    SYSTEM_FONT_LANGUAGES.includes(language) ? SYSTEM_FONT_RULES : EMBEDDED_FONT_RULES,
  ].join('\n');
}
