import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToast } from '../../contexts/ToastContext';
import { convertHtmlToText } from '../../domain/exportText';
import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import {
  useEraseEntryMutation,
  useGetEntryQuery,
  useRestoreEntryMutation,
} from '../../store/api/entries';
import { spacing } from '../../theme';
import type { EntrySummary } from '../../types/records';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { Sheet } from '../common/Sheet';
import { UserText } from '../common/UserText';

import { EraseButton } from './EraseButton';

interface DeletedEntrySheetProps {
  entry: EntrySummary;
  onClose: () => void;
}

export function DeletedEntrySheet({ entry, onClose }: DeletedEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const { formatDate } = useFormatters();
  const sheet = useSheet(onClose);
  const { data: fullEntry, isError, refetch } = useGetEntryQuery(entry.id);
  const [restoreEntry] = useRestoreEntryMutation();
  const [eraseEntry] = useEraseEntryMutation();
  const lines = useMemo(
    () => (fullEntry ? convertHtmlToText(fullEntry.bodyHtml).split('\n') : [entry.excerpt]),
    [fullEntry, entry.excerpt],
  );

  function handleRestored(): void {
    showToast(t('recentlyDeleted.restored'));
    sheet.dismiss();
  }

  return (
    <Sheet
      controller={sheet}
      title={formatDate(entry.localDate, 'full')}
      footer={
        <>
          <Button
            label={t('recentlyDeleted.restore')}
            icon="arrow-undo-outline"
            onPress={() => restoreEntry(entry.id).unwrap().then(handleRestored, showError)}
          />
          <EraseButton
            label={t('recentlyDeleted.erase')}
            confirmationTitle={t('recentlyDeleted.eraseTitle')}
            onErase={() => eraseEntry(entry.id).unwrap().then(sheet.dismiss, showError)}
          />
        </>
      }
    >
      <View style={styles.text}>
        {lines.map((line, index) => (
          <UserText key={index} variant="reading" text={line} />
        ))}
      </View>
      {isError && !fullEntry && <ErrorBanner onRetry={refetch} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm, paddingHorizontal: spacing.sm },
});
