import type { ComponentType, Ref } from 'react';

import type { TextDirection } from '../../constants/languages';

export type TextFormat = 'bold' | 'italic' | 'bulletList' | 'orderedList';

/** Which formats are active at the selection, and what else the native controls depend on. */
export interface EditorState extends Record<TextFormat, boolean> {
  canUndo: boolean;
  isEmpty: boolean;
  isFocused: boolean;
}

/** Sizes are in points, with the system's text scale already applied. */
export interface EditorAppearance {
  backgroundColor: string;
  textColor: string;
  caretColor: string;
  isDark: boolean;
  isSerif: boolean;
  fontSize: number;
  lineHeight: number;
  paddingHorizontal: number;
  paddingVertical: number;
  direction: TextDirection;
}

export interface RichTextEditorHandle {
  toggleFormat(format: TextFormat): void;
  undo(): void;
  blur(): void;
}

export interface RichTextEditorProps {
  ref: Ref<RichTextEditorHandle>;
  /** What a screen reader announces. */
  label: string;
  /** Read once. Nothing is written back while the user types, which would end an IME composition. */
  initialHtml: string;
  autoFocus: boolean;
  /** An edit that lengthens the text past this is reverted, and `onLengthExceeded` is called. */
  maxLength: number;
  appearance: EditorAppearance;
  /** Called for every edit, and never for loading `initialHtml`. */
  onChangeHtml: (html: string) => void;
  onChangeState: (state: EditorState) => void;
  onLengthExceeded: () => void;
}

export interface EditorService {
  RichTextEditor: ComponentType<RichTextEditorProps>;
}
