import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { getLocalDate } from '../domain/localDate';
import { getDisplayedStep } from '../domain/progress';
import { getReminderKind } from '../domain/reminderPlan';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useGetProgressQuery } from '../store/api/progress';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { clockTicked } from '../store/slices/device';

/** Follows taps on reminders and widgets. A tap on a timer bell leaves the open screen as it is. */
export function useExternalNavigation(): void {
  const { clock, reminderScheduler, widgets } = useServices();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { data: progress } = useGetProgressQuery();
  const dayStartHour = useAppSelector((state) => state.settings.dayStartHour);

  // An open editor intercepts its own removal: it saves first, and stays open if that fails.
  const openToday = useEffectEvent(() => navigation.popTo('Tabs', { screen: 'Today' }));

  const openEditor = useEffectEvent(() => {
    const nowMs = clock.getNowMs();
    // The tap can arrive before the activation, while the store still holds an earlier date.
    dispatch(clockTicked(nowMs));
    const step = progress && getDisplayedStep(progress, getLocalDate(nowMs, dayStartHour));
    // `navigate` would replace the parameters of an editor that is already open.
    navigation.push('Editor', { step: step ?? undefined });
  });

  useEffect(() => widgets.addTapListener(() => openToday()), [widgets]);

  useEffect(
    () =>
      reminderScheduler.addResponseListener((id) => {
        const kind = getReminderKind(id);
        if (kind === 'evening') openEditor();
        else if (kind !== null) openToday();
      }),
    [reminderScheduler],
  );
}
