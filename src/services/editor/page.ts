import {
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  editorHtml,
  HardBreakBridge,
  HistoryBridge,
  ItalicBridge,
  ListItemBridge,
  OrderedListBridge,
  type BridgeState,
} from '@10play/tentap-editor';

/** The first two come from tentap, the others from `buildConnectScript`. */
export type PageMessage =
  | { type: 'editor-ready' }
  | { type: 'stateUpdate'; payload: BridgeState }
  | { type: 'html-changed'; payload: string }
  | { type: 'length-exceeded' };

/** Markdown shortcuts would consume the asterisks of "2 * 3 * 4" and the number of "3. März". */
const WITHOUT_SHORTCUTS = { addInputRules: null, addPasteRules: null };

/** Draws the markers on the side where the list's text starts. */
const LIST_OPTIONS = { HTMLAttributes: { dir: 'auto' } };

export const BRIDGES = [
  CoreBridge,
  BoldBridge.extendExtension(WITHOUT_SHORTCUTS),
  ItalicBridge.extendExtension(WITHOUT_SHORTCUTS),
  BulletListBridge.configureExtension(LIST_OPTIONS),
  OrderedListBridge.configureExtension(LIST_OPTIONS).extendExtension({
    ...WITHOUT_SHORTCUTS,
    // Stored HTML has no `start` attribute, so the editor must not show one.
    addAttributes: null,
  }),
  ListItemBridge,
  HistoryBridge,
  HardBreakBridge,
];

const BRIDGE_NAMES = BRIDGES.map(({ name }) => name);

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/**
 * The whitelist is inline because Android can inject tentap's copy after the page has read it.
 * The page would then query extensions that are not loaded, and fail to post any state.
 */
export const PAGE_HTML = editorHtml.replace(
  '<head>',
  `<head>
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <script>window.whiteListBridgeExtensions = ${JSON.stringify(BRIDGE_NAMES)};</script>`,
);

interface ConnectOptions {
  html: string;
  label: string;
  maxLength: number;
}

/**
 * A script that loads `html` into the ready page and posts the HTML after every edit.
 * tentap's own `getHTML` is a request, which never resolves once the page is unmounted.
 */
export function buildConnectScript(options: ConnectOptions): string {
  return `(({ html, label, maxLength }) => {
    if (window.isEditorConnected) return;
    window.isEditorConnected = true;

    const { editor } = document.querySelector('.ProseMirror');
    const postMessage = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
    const getLength = (state) => state.doc.textContent.length;

    editor.setOptions({
      editorProps: {
        attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label },
        // Without a separator, the words of adjacent table cells would be joined.
        transformPastedHTML: (pastedHtml) => pastedHtml.replace(/<\\/t[dh]>/gi, ' $&'),
      },
    });
    editor
      .chain()
      .setMeta('addToHistory', false)
      .setContent(html, { parseOptions: { preserveWhitespace: true } })
      .setTextSelection(0)
      .run();

    let acceptedState = editor.state;
    editor.on('transaction', () => {
      const isEdited = editor.state.doc !== acceptedState.doc;
      if (isEdited && getLength(editor.state) > Math.max(maxLength, getLength(acceptedState))) {
        editor.view.updateState(acceptedState);
        postMessage({ type: 'length-exceeded' });
        return;
      }
      acceptedState = editor.state;
      if (isEdited) postMessage({ type: 'html-changed', payload: editor.getHTML() });
    });

    // The page shrinks when the keyboard opens.
    window.addEventListener('resize', () => editor.isFocused && editor.commands.scrollIntoView());
  })(${JSON.stringify(options)});
  true;`;
}
