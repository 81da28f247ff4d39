import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';

import { MinutePresets } from './MinutePresets';
import { Stepper } from './Stepper';
import { Text } from './Text';

interface MinutesFieldProps {
  minutes: number;
  minimum: number;
  maximum: number;
  onChange: (minutes: number) => void;
}

export function MinutesField({ minutes, ...props }: MinutesFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <>
      <Stepper {...props} value={minutes}>
        <Text variant="numeral" isCentered>
          {formatNumber(minutes)}
        </Text>
        <Text color="textSecondary" isCentered>
          {t('statistics.minutes', { count: minutes })}
        </Text>
      </Stepper>
      <MinutePresets minutes={minutes} onChange={props.onChange} />
    </>
  );
}
