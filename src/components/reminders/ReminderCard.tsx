import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { ReminderForm } from '../../hooks/useReminderForm';
import { sizes, spacing } from '../../theme';
import type { ReminderKind } from '../../types/reminders';
import { ListGroup } from '../common/ListGroup';

import { ReminderSwitchRow } from './ReminderSwitchRow';

interface ReminderCardProps {
  kind: ReminderKind;
  form: ReminderForm;
  /** The detail rows, which show while the reminder is on. */
  children: ReactNode;
}

export function ReminderCard({ kind, form, children }: ReminderCardProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <ListGroup>
      <ReminderSwitchRow
        kind={kind}
        form={form}
        subtitle={t(`reminders.${kind}.description`)}
        isEmphasized
      />
      {form.values[`${kind}On`] &&
        Children.map(children, (row) => (
          <View style={!hasLargeText && styles.detailRow}>{row}</View>
        ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  detailRow: { paddingStart: sizes.iconTile + spacing.sm },
});
