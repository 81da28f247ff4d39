import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { sliceParagraph, type Passage } from '../../domain/highlights';
import { useHighlightDraft } from '../../hooks/useHighlightDraft';
import { useLock } from '../../hooks/useLock';
import { useSheet } from '../../hooks/useSheet';
import { spacing } from '../../theme';
import type { Highlight } from '../../types/records';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

import { ColorPicker } from './ColorPicker';
import { PassagePicker } from './PassagePicker';
import { QuotedPassage } from './QuotedPassage';

interface NoteSheetProps {
  highlight: Highlight;
  /** Missing when the passage is no longer in the step's text. */
  paragraph?: Passage;
  onClose: () => void;
}

export function NoteSheet({ highlight, paragraph, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked } = useLock();
  const sheet = useSheet(onClose);
  const { draft, changeDraft, saveDraft, deleteDraft } = useHighlightDraft(highlight);
  const [wasInputRefused, setWasInputRefused] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function changeNote(note: string): void {
    const isTooLong = note.length > Math.max(MAX_NOTE_LENGTH, draft.note?.length ?? 0);
    setWasInputRefused(isTooLong);
    if (!isTooLong) changeDraft({ note });
  }

  async function saveAndClose(): Promise<void> {
    if (await saveDraft()) sheet.dismiss();
  }

  async function deleteAndClose(): Promise<void> {
    setIsConfirmingDeletion(false);
    if (await deleteDraft()) onClose();
  }

  // If this save fails, the sheet returns with its text after the next unlock.
  const handleLock = useEffectEvent(saveAndClose);
  useEffect(() => {
    if (isLocked) void handleLock();
  }, [isLocked]);
  if (isLocked) return null;

  return (
    <Sheet
      controller={sheet}
      title={t('highlights.note')}
      onRequestClose={saveAndClose}
      footer={<Button label={t('common.save')} onPress={saveAndClose} />}
    >
      <View style={styles.passage}>
        {paragraph ? (
          <PassagePicker
            paragraph={paragraph}
            highlight={draft}
            onChange={(range) =>
              changeDraft({ ...range, quotedText: sliceParagraph(paragraph, range) })
            }
          />
        ) : (
          <QuotedPassage highlight={draft} />
        )}
      </View>
      <TextField
        multiline
        label={t('highlights.noteField')}
        placeholder={t('highlights.noteField')}
        value={draft.note ?? ''}
        errorMessage={wasInputRefused ? t('errors.noteTooLong') : undefined}
        onChangeText={changeNote}
      />
      <View style={styles.tools}>
        <ColorPicker color={draft.color} onChange={(color) => changeDraft({ color })} />
        <Button
          label={t('common.delete')}
          icon="trash-outline"
          variant="destructiveText"
          onPress={draft.note ? () => setIsConfirmingDeletion(true) : deleteAndClose}
        />
      </View>
      {isConfirmingDeletion && (
        <Dialog
          icon="trash-outline"
          title={t('highlights.deleteTitle')}
          message={t('highlights.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={deleteAndClose}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  passage: { marginHorizontal: spacing.sm },
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
