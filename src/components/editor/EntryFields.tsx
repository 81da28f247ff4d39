import { useState, type ReactNode, type RefObject } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { shallowEqual } from 'react-redux';

import { getLinkedStep } from '../../domain/course';
import type { EntryForm } from '../../hooks/useEntryForm';
import type { EditorState, RichTextEditorHandle } from '../../types/services/editor';
import { TagPickerSheet } from '../tags/TagPickerSheet';

import { EditorToolbar } from './EditorToolbar';
import { EntryBodyField } from './EntryBodyField';
import { EntryTagChips } from './EntryTagChips';
import { StepLinkField } from './StepLinkField';

/** With less height above the keyboard, the step link and the tag chips are hidden while typing. */
const MIN_FULL_LAYOUT_HEIGHT = 440;

const IDLE_EDITOR_STATE: Omit<EditorState, 'isEmpty'> = {
  bold: false,
  italic: false,
  bulletList: false,
  orderedList: false,
  canUndo: false,
  isFocused: false,
};

interface EntryFieldsProps {
  form: EntryForm;
  editorRef: RefObject<RichTextEditorHandle | null>;
}

export function EntryFields({ form, editorRef }: EntryFieldsProps): ReactNode {
  const { control, getDraft, updateDraft } = form;
  const { step, tagNames } = useWatch({
    control,
    compute: (draft) => ({ step: getLinkedStep(draft), tagNames: draft.tagNames }),
  });
  const [initialHtml] = useState(() => getDraft().bodyHtml);
  const [editorState, setEditorState] = useState({
    ...IDLE_EDITOR_STATE,
    isEmpty: initialHtml === '',
  });
  const [isTagPickerOpen, setIsTagPickerOpen] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const isTyping = editorState.isFocused && keyboardHeight > 0;
  const isCompact = isTyping && height - keyboardHeight < MIN_FULL_LAYOUT_HEIGHT * fontScale;
  const blurEditor = (): void => editorRef.current?.blur();

  function openTagPicker(): void {
    blurEditor();
    setIsTagPickerOpen(true);
  }

  return (
    <>
      {!isCompact && (
        <StepLinkField
          step={step}
          onChange={(linkedStep) =>
            updateDraft({
              series: linkedStep?.series ?? null,
              stepNumber: linkedStep?.number ?? null,
            })
          }
          onOpenModal={blurEditor}
        />
      )}
      <EntryBodyField
        ref={editorRef}
        initialHtml={initialHtml}
        isEmpty={editorState.isEmpty}
        onChangeHtml={(bodyHtml) => updateDraft({ bodyHtml })}
        onChangeState={(state) =>
          setEditorState((previous) => (shallowEqual(previous, state) ? previous : state))
        }
      />
      {!isCompact && <EntryTagChips tagNames={tagNames} onPress={openTagPicker} />}
      <EditorToolbar
        state={editorState}
        onToggleFormat={(format) => editorRef.current?.toggleFormat(format)}
        onEditTags={openTagPicker}
        onUndo={() => editorRef.current?.undo()}
        onHideKeyboard={blurEditor}
      />
      {isTagPickerOpen && (
        <TagPickerSheet
          selectedNames={tagNames}
          onChange={(names) => updateDraft({ tagNames: names })}
          onClose={() => setIsTagPickerOpen(false)}
        />
      )}
    </>
  );
}
