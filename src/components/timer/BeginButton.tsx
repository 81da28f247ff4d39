import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SECONDS_PER_MINUTE } from '../../constants/time';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useProgress } from '../../hooks/useProgress';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { bellNotificationsOffered, selectTimerPreferences } from '../../store/slices/timer';
import { startPractice } from '../../store/thunks/timer';
import type { StepRef } from '../../types/course';
import { getBellChannel } from '../../usecases/timer/bellNotifications';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

interface BeginButtonProps {
  step: StepRef;
  minutes: number;
}

/** Begins the practice. Before the first one, it offers to ring the bell as a notification too. */
export function BeginButton({ step, minutes }: BeginButtonProps): ReactNode {
  const { t } = useTranslation();
  const { haptics, reminderScheduler } = useServices();
  const { showError } = useToast();
  const dispatch = useAppDispatch();
  const { cycleNumber } = useProgress().progress;
  const { endBell } = useAppSelector(selectTimerPreferences);
  const hasOffered = useAppSelector((state) => state.timer.hasOfferedBellNotifications);
  const [isOfferOpen, setIsOfferOpen] = useState(false);

  function showPermissionError(): void {
    showError({ code: 'bellNotificationFailed' });
  }

  function beginPractice(): void {
    haptics.play('impact');
    void dispatch(startPractice({ step, cycleNumber, plannedSec: minutes * SECONDS_PER_MINUTE }));
  }

  async function handlePress(): Promise<void> {
    const status = await reminderScheduler.getPermissionStatus().catch(showPermissionError);
    if (status === 'undetermined' && !hasOffered) setIsOfferOpen(true);
    else beginPractice();
  }

  async function answerOffer(isAccepted: boolean): Promise<void> {
    setIsOfferOpen(false);
    dispatch(bellNotificationsOffered());
    if (isAccepted) {
      const channels = [getBellChannel(t, endBell)];
      await reminderScheduler.requestPermission(channels).catch(showPermissionError);
    }
    beginPractice();
  }

  return (
    <>
      <Button label={t('timer.begin')} icon="play" onPress={handlePress} />
      {isOfferOpen && (
        <Dialog
          icon="notifications-outline"
          title={t('timer.notificationOffer.title')}
          message={t('timer.notificationOffer.message')}
          confirmLabel={t('timer.notificationOffer.accept')}
          cancelLabel={t('timer.notificationOffer.decline')}
          onConfirm={() => answerOffer(true)}
          onCancel={() => answerOffer(false)}
        />
      )}
    </>
  );
}
