import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BELLS, MAX_INTERVAL_MINUTES, MAX_START_DELAY_SEC } from '../../constants/timer';
import { useSheet } from '../../hooks/useSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTimerPreferences, timerPreferencesChanged } from '../../store/slices/timer';
import type { Bell, BellKind } from '../../types/timer';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { RadioRow } from '../common/RadioRow';
import { Sheet } from '../common/Sheet';

import { StepperCard } from './StepperCard';

const START_DELAY_INCREMENT_SEC = 5;

interface BellSheetProps {
  kind: BellKind;
  onBellSelected: (bell: Bell | null) => void;
  onClose: () => void;
}

export function BellSheet({ kind, onBellSelected, onClose }: BellSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet(onClose);
  const preferences = useAppSelector(selectTimerPreferences);
  const selectedBell = preferences[`${kind}Bell`];
  const options = kind === 'end' ? BELLS : [null, ...BELLS];

  function selectBell(bell: Bell | null): void {
    dispatch(timerPreferencesChanged({ [`${kind}Bell`]: bell }));
    onBellSelected(bell);
  }

  function getIcon(bell: Bell | null): IconName {
    if (bell === null) return 'notifications-off-outline';
    return bell === selectedBell ? 'volume-high' : 'play';
  }

  return (
    <Sheet
      controller={sheet}
      title={t(`timer.bellTitles.${kind}`)}
      footer={<Button label={t('common.done')} onPress={sheet.dismiss} />}
    >
      <ListGroup isNested role="radiogroup">
        {options.map((bell) => (
          <RadioRow
            key={bell ?? 'none'}
            icon={getIcon(bell)}
            title={t(`timer.bells.${bell ?? 'none'}`)}
            isEmphasized={bell === selectedBell}
            isSelected={bell === selectedBell}
            onSelect={() => selectBell(bell)}
          />
        ))}
      </ListGroup>
      {kind === 'start' && (
        <StepperCard
          title={t('timer.seconds', { count: preferences.startDelaySec })}
          caption={t('timer.startDelay')}
          value={preferences.startDelaySec}
          minimum={0}
          maximum={MAX_START_DELAY_SEC}
          increment={START_DELAY_INCREMENT_SEC}
          onChange={(startDelaySec) => dispatch(timerPreferencesChanged({ startDelaySec }))}
        />
      )}
      {kind === 'interval' && selectedBell && (
        <StepperCard
          title={t('timer.interval', { minutes: preferences.intervalMinutes })}
          caption={t('timer.intervalRange', { maximum: MAX_INTERVAL_MINUTES })}
          value={preferences.intervalMinutes}
          minimum={1}
          maximum={MAX_INTERVAL_MINUTES}
          onChange={(intervalMinutes) => dispatch(timerPreferencesChanged({ intervalMinutes }))}
        />
      )}
    </Sheet>
  );
}
