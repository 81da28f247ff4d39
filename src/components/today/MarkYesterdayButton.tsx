import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToast } from '../../contexts/ToastContext';
import {
  useGetCanMarkYesterdayQuery,
  useMarkStepDoneYesterdayMutation,
} from '../../store/api/progress';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

/** Shown only when neither yesterday nor today has a mark. */
export function MarkYesterdayButton(): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { currentData: canMark } = useGetCanMarkYesterdayQuery(useAppSelector(selectToday));
  const [markStepDoneYesterday] = useMarkStepDoneYesterdayMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!canMark) return null;

  function confirmMark(): void {
    setIsConfirming(false);
    markStepDoneYesterday().unwrap().catch(showError);
  }

  return (
    <>
      <Button
        label={t('today.markYesterday')}
        variant="text"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <Dialog
          icon="checkmark-done-outline"
          title={t('today.markYesterdayTitle')}
          message={t('today.markYesterdayMessage')}
          confirmLabel={t('today.markYesterdayConfirm')}
          onConfirm={confirmMark}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md, marginHorizontal: spacing.lg },
});
