import { createElement, useImperativeHandle, useState } from 'react';

import { getPlainText } from '../../src/domain/entryHtml';
import { convertTextToHtml } from '../../src/domain/textToHtml';
import type { RichTextEditorProps } from '../../src/types/services/editor';

/** A text input: `typeText(label, text)` replaces its content, with a paragraph for each line. */
export function createFakeEditor() {
  const editor = {
    /** The formats that were toggled, and `undo` and `blur`, in order. */
    commands: [] as string[],
    /** While `false`, the page has not loaded and nothing can be typed. */
    isPageLoaded: true,
    /** Thrown by every render while it is set. */
    renderError: null as Error | null,
    RichTextEditor,
  };

  function RichTextEditor({ ref, ...props }: RichTextEditorProps) {
    const [text, setText] = useState(() => getPlainText(props.initialHtml));

    useImperativeHandle(ref, () => ({
      toggleFormat: (format) => editor.commands.push(format),
      undo: () => editor.commands.push('undo'),
      blur: () => editor.commands.push('blur'),
    }));

    function changeText(nextText: string) {
      if (nextText.length > Math.max(props.maxLength, text.length)) return props.onLengthExceeded();
      setText(nextText);
      props.onChangeHtml(convertTextToHtml(nextText));
      props.onChangeState({
        bold: false,
        italic: false,
        bulletList: false,
        orderedList: false,
        canUndo: true,
        isEmpty: nextText === '',
        isFocused: true,
      });
    }

    if (editor.renderError) throw editor.renderError;
    if (!editor.isPageLoaded) return null;
    return createElement('TextInput', {
      'aria-label': props.label,
      value: text,
      appearance: props.appearance,
      onChangeText: changeText,
    });
  }

  return editor;
}
