import { useEditorBridge, type BridgeState, type EditorBridge } from '@10play/tentap-editor';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ComponentType,
  type ReactNode,
} from 'react';

import type { EditorState, RichTextEditorProps } from '../../types/services/editor';

import { BRIDGES, buildConnectScript, PAGE_HTML, type PageMessage } from './page';
import { buildAppearanceCss } from './pageStyles';

const TOGGLE_METHODS = {
  bold: 'toggleBold',
  italic: 'toggleItalic',
  bulletList: 'toggleBulletList',
  orderedList: 'toggleOrderedList',
} as const;

/** Shows the screen's colour, not white, until the page has its styles. */
const THEME = { webview: { backgroundColor: 'transparent' } };

export interface PageHostProps {
  editor: EditorBridge;
  label: string;
  /** Receives each message of the page as JSON, before the bridges of `editor` do. */
  onMessage: (json: string) => void;
}

interface TentapEditorProps extends RichTextEditorProps {
  PageHost: ComponentType<PageHostProps>;
  loadFontCss: () => Promise<string>;
}

function toEditorState(state: BridgeState): EditorState {
  return {
    bold: state.isBoldActive,
    italic: state.isItalicActive,
    bulletList: state.isBulletListActive,
    orderedList: state.isOrderedListActive,
    canUndo: state.canUndo,
    // Tiptap counts a list without text as empty, although its marker is drawn.
    isEmpty: state.empty && !state.isBulletListActive && !state.isOrderedListActive,
    isFocused: state.isFocused,
  };
}

export function TentapEditor({
  ref,
  label,
  initialHtml,
  autoFocus,
  maxLength,
  appearance,
  onChangeHtml,
  onChangeState,
  onLengthExceeded,
  PageHost,
  loadFontCss,
}: TentapEditorProps): ReactNode {
  const latestHtmlRef = useRef(initialHtml);
  const appearanceCss = buildAppearanceCss(appearance);
  const editor = useEditorBridge({
    bridgeExtensions: BRIDGES,
    customSource: PAGE_HTML,
    autofocus: autoFocus,
    disableColorHighlight: true,
    theme: THEME,
  });
  const applyAppearance = useEffectEvent((css: string) => editor.injectCSS(css, 'appearance'));

  useEffect(() => applyAppearance(appearanceCss), [appearanceCss]);
  // Reads the fonts while the page is still loading.
  useEffect(() => void loadFontCss(), [loadFontCss]);

  useImperativeHandle(ref, () => ({
    toggleFormat: (format) => editor[TOGGLE_METHODS[format]](),
    undo: editor.undo,
    blur: editor.blur,
  }));

  /** Runs on every page load: iOS loads the page twice, and a crashed page is loaded again. */
  function connectPage(): void {
    editor.injectCSS(appearanceCss, 'appearance');
    editor.injectJS(buildConnectScript({ html: latestHtmlRef.current, label, maxLength }));
    void loadFontCss().then((css) => editor.injectCSS(css, 'fonts'));
  }

  function handleMessage(json: string): void {
    const message = JSON.parse(json) as PageMessage;
    switch (message.type) {
      case 'editor-ready':
        return connectPage();
      case 'stateUpdate':
        return onChangeState(toEditorState(message.payload));
      case 'html-changed':
        latestHtmlRef.current = message.payload;
        return onChangeHtml(message.payload);
      case 'length-exceeded':
        return onLengthExceeded();
    }
  }

  return <PageHost editor={editor} label={label} onMessage={handleMessage} />;
}
