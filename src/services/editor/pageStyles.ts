import NotoSerifRegular from '@expo-google-fonts/noto-serif/400Regular/NotoSerif_400Regular.ttf';
import NotoSerifItalic from '@expo-google-fonts/noto-serif/400Regular_Italic/NotoSerif_400Regular_Italic.ttf';
import NotoSerifBold from '@expo-google-fonts/noto-serif/700Bold/NotoSerif_700Bold.ttf';

import type { EditorAppearance } from '../../types/services/editor';

const SERIF_FAMILY = 'EditorSerif';

const SERIF_FACES = [
  { moduleId: NotoSerifRegular, style: 'normal', weight: 400 },
  { moduleId: NotoSerifItalic, style: 'italic', weight: 400 },
  { moduleId: NotoSerifBold, style: 'normal', weight: 700 },
];

type ReadAssetBase64 = (moduleId: number) => Promise<string>;

/** An unreadable face is left out, so that the page falls back to the system's serif. */
async function buildFontCss(readAssetBase64: ReadAssetBase64): Promise<string> {
  const rules = await Promise.allSettled(
    SERIF_FACES.map(
      async ({ moduleId, style, weight }) => `@font-face {
        font-family: ${SERIF_FAMILY};
        font-style: ${style};
        font-weight: ${weight};
        font-display: swap;
        src: url(data:font/ttf;base64,${await readAssetBase64(moduleId)});
      }`,
    ),
  );
  return rules.map((rule) => (rule.status === 'fulfilled' ? rule.value : '')).join('');
}

/** A WebView cannot see the app's fonts, so they are embedded. The loader reads them once. */
export function createFontCssLoader(readAssetBase64: ReadAssetBase64): () => Promise<string> {
  let fontCss: Promise<string> | undefined;
  return () => (fontCss ??= buildFontCss(readAssetBase64));
}

export function buildAppearanceCss(appearance: EditorAppearance): string {
  return `
    html {
      color-scheme: ${appearance.isDark ? 'dark' : 'light'};
      background: ${appearance.backgroundColor};
      direction: ${appearance.direction};
      -webkit-text-size-adjust: none;
      -webkit-tap-highlight-color: transparent;
    }
    .ProseMirror {
      box-sizing: border-box;
      /* On Android, tentap sets an inline padding-bottom of 0. */
      padding: ${appearance.paddingVertical}px ${appearance.paddingHorizontal}px !important;
      color: ${appearance.textColor};
      caret-color: ${appearance.caretColor};
      font-family: ${appearance.isSerif ? `${SERIF_FAMILY}, ui-serif, serif` : 'system-ui, sans-serif'};
      font-size: ${appearance.fontSize}px;
      line-height: ${appearance.lineHeight}px;
    }
    p { margin: 0; unicode-bidi: plaintext; }
    ul, ol { margin: 0.2em 0; padding-inline-start: 1.5em; }
    .ProseMirror > * + p { margin-top: 0.75em; }
  `;
}
