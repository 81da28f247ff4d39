import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toStepRef } from '../../domain/course';
import { toDisplayMinutes } from '../../domain/practiceRing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { formatStepLabel } from '../../i18n/steps';
import type { PracticeSession, StepDone } from '../../types/records';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface DayPracticeProps {
  marks: StepDone[];
  sessions: PracticeSession[];
  onOpenSession: (session: PracticeSession) => void;
}

export function DayPractice({ marks, sessions, onOpenSession }: DayPracticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useAppNavigation();
  const totalSec = sessions.reduce((sum, session) => sum + session.actualSec, 0);
  const formatDuration = (durationSec: number): string =>
    t('units.minutes', { count: toDisplayMinutes(durationSec) });

  function describeSession({ series, stepNumber, sound }: PracticeSession): string {
    const stepLabel = formatStepLabel(t, { series, number: stepNumber });
    return sound === 'none' ? stepLabel : `${stepLabel} · ${t(`timer.sounds.${sound}`)}`;
  }

  return (
    <Section
      title={[t('year.practised'), totalSec > 0 && formatDuration(totalSec)]
        .filter(Boolean)
        .join(' · ')}
    >
      <ListGroup isNested>
        {sessions.map((session) => (
          <ListRow
            key={session.id}
            icon="timer-outline"
            title={formatDuration(session.actualSec)}
            subtitle={describeSession(session)}
            value={formatTime(session.startedAt)}
            onPress={() => onOpenSession(session)}
          />
        ))}
        {marks.map((mark) => (
          <ListRow
            key={mark.id}
            icon="checkmark-circle-outline"
            title={formatStepLabel(t, mark)}
            value={t('trail.status.done')}
            onPress={() => navigation.navigate('Reader', { step: toStepRef(mark) })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
