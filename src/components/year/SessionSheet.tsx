import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PRACTICE_MINUTES } from '../../constants/limits';
import { useToast } from '../../contexts/ToastContext';
import { getTimeOnDate, setSessionMinutes } from '../../domain/manualSession';
import { toDisplayMinutes } from '../../domain/practiceRing';
import { useSheet } from '../../hooks/useSheet';
import {
  useDeletePracticeSessionMutation,
  useSavePracticeSessionMutation,
} from '../../store/api/practice';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import type { PracticeSession } from '../../types/records';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DateTimeRow } from '../common/DateTimeRow';
import { Dialog } from '../common/Dialog';
import { MinutesField } from '../common/MinutesField';
import { Sheet } from '../common/Sheet';

interface SessionSheetProps {
  session: PracticeSession;
  isNew: boolean;
  onClose: () => void;
}

export function SessionSheet({ session, isNew, onClose }: SessionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { dayStartHour } = useAppSelector(selectSettings);
  const sheet = useSheet(onClose);
  const [saveSession] = useSavePracticeSessionMutation();
  const [deleteSession] = useDeletePracticeSessionMutation();
  const [draft, setDraft] = useState(session);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function changeStartTime(time: Date): void {
    setDraft({ ...draft, startedAt: getTimeOnDate(draft.localDate, time, dayStartHour) });
  }

  function confirmDeletion(): void {
    setIsConfirmingDeletion(false);
    deleteSession(session.id).unwrap().then(onClose, showError);
  }

  return (
    <Sheet
      controller={sheet}
      title={isNew ? t('year.addSession') : t('year.editSession')}
      footer={
        <Button
          label={t('common.save')}
          onPress={() => saveSession(draft).unwrap().then(onClose, showError)}
        />
      }
    >
      <MinutesField
        minutes={toDisplayMinutes(draft.actualSec)}
        minimum={1}
        maximum={MAX_PRACTICE_MINUTES}
        onChange={(minutes) => setDraft(setSessionMinutes(draft, minutes))}
      />
      <Card isNested>
        <DateTimeRow
          title={t('year.sessionStart')}
          mode="time"
          value={new Date(draft.startedAt)}
          onChange={changeStartTime}
        />
      </Card>
      {!isNew && (
        <Button
          label={t('common.delete')}
          icon="trash-outline"
          variant="destructiveText"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {isConfirmingDeletion && (
        <Dialog
          icon="trash-outline"
          title={t('year.deleteSessionTitle')}
          message={t('year.deleteSessionMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Sheet>
  );
}
