import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToast } from '../../contexts/ToastContext';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { usePrintBookMutation, useShareExportMutation } from '../../store/api/exports';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import type { ExportFormat, ExportSelection } from '../../types/export';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { Text } from '../common/Text';

import { TaskProgress } from './TaskProgress';

interface ExportFooterProps {
  format: ExportFormat;
  /** `null` when there is nothing to export. */
  selection: ExportSelection | null;
  countLabel: string;
}

export function ExportFooter({ format, selection, countLabel }: ExportFooterProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [shareExport] = useShareExportMutation();
  const [printBook] = usePrintBookMutation();
  const { progressRatio, runTask, cancelTask } = useCancellableTask(({ code }) =>
    showError({ code: code === 'unexpected' ? 'exportFailed' : code }),
  );
  const isBook = format === 'book';

  function handleShare(): void {
    if (!selection) return;
    void runTask((onProgress) => shareExport({ selection, format, onProgress }));
  }

  function handlePrint(): void {
    if (selection) void runTask((onProgress) => printBook({ selection, onProgress }));
  }

  if (progressRatio !== null) {
    return (
      <TaskProgress label={t('export.progress')} ratio={progressRatio} onCancel={cancelTask} />
    );
  }
  return (
    <Footer isBar>
      <Text
        aria-live="polite"
        variant="bodySmall"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.count}
      >
        {countLabel}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={t(`export.formats.${format}.action`)}
          icon={isBook ? 'print-outline' : 'share-outline'}
          isDisabled={!selection}
          onPress={isBook ? handlePrint : handleShare}
          style={styles.button}
        />
        {isBook && (
          <Button
            label={t('export.shareBook')}
            variant="tonal"
            icon="share-outline"
            isDisabled={!selection}
            onPress={handleShare}
            style={styles.button}
          />
        )}
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  count: { marginVertical: 3 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
