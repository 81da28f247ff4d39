import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { moveEntryToDate } from '../../domain/entryDraft';
import { parseLocalDate, toLocalDate } from '../../domain/localDate';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { EntryForm } from '../../hooks/useEntryForm';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { DateTimePrompt } from '../common/DateTimePrompt';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';

import { EntryDateButton } from './EntryDateButton';

type ModalName = 'date' | 'delete';

interface EditorHeaderProps {
  form: EntryForm;
  onOpenModal: () => void;
}

export function EditorHeader({ form, onOpenModal }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const localDate = useWatch({ control: form.control, name: 'localDate' });
  const [modalName, setModalName] = useState<ModalName | null>(null);
  const closeModal = (): void => setModalName(null);

  function openModal(name: ModalName): void {
    onOpenModal();
    setModalName(name);
  }

  function changeDate(date: Date): void {
    const chosenDate = toLocalDate(date);
    if (chosenDate !== localDate) form.updateDraft(moveEntryToDate(form.getDraft(), chosenDate));
  }

  async function deleteEntry(): Promise<void> {
    closeModal();
    form.updateDraft({ isDeleted: true });
    if (await form.flushChanges()) navigation.goBack();
    else form.updateDraft({ isDeleted: false });
  }

  return (
    <>
      <ScreenHeader
        end={
          <IconButton
            icon="trash-outline"
            label={t('editor.delete')}
            isDisabled={form.saveStatus === 'empty'}
            onPress={() => openModal('delete')}
          />
        }
      >
        <EntryDateButton
          localDate={localDate}
          today={today}
          isSaved={form.saveStatus === 'saved'}
          onPress={() => openModal('date')}
        />
      </ScreenHeader>
      {modalName === 'date' && (
        <DateTimePrompt
          title={t('editor.changeDate')}
          mode="date"
          value={parseLocalDate(localDate)}
          // After travelling west, an entry can be dated later than today.
          maximumDate={parseLocalDate(localDate > today ? localDate : today)}
          onChange={changeDate}
          onClose={closeModal}
        />
      )}
      {modalName === 'delete' && (
        <Dialog
          icon="trash-outline"
          title={t('editor.deleteTitle')}
          message={t('editor.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={deleteEntry}
          onCancel={closeModal}
        />
      )}
    </>
  );
}
