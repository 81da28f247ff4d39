import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderForm } from '../../hooks/useReminderForm';
import type { ReminderKind } from '../../types/reminders';
import type { IconName } from '../common/Icon';
import { SwitchRow } from '../common/SwitchRow';

const ICONS: Record<ReminderKind, IconName> = {
  morning: 'sunny-outline',
  evening: 'moon-outline',
  hourly: 'time-outline',
};

interface ReminderSwitchRowProps {
  kind: ReminderKind;
  form: ReminderForm;
  subtitle: string;
  isEmphasized?: boolean;
}

export function ReminderSwitchRow({ kind, form, ...props }: ReminderSwitchRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <SwitchRow
      {...props}
      icon={ICONS[kind]}
      title={t(`reminders.${kind}.title`)}
      isOn={form.values[`${kind}On`]}
      onChange={(isOn) => form.changeValues({ [`${kind}On`]: isOn })}
    />
  );
}
