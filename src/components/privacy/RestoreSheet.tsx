import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import type { RestoreOptions } from '../../store/thunks/restore';
import { spacing } from '../../theme';
import type { ErrorCode, ErrorDetails } from '../../types/errors';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';

import type { SecretFieldProps } from './SecretField';

interface RestoreSheetProps {
  title: string;
  message: string;
  SecretField: ComponentType<SecretFieldProps>;
  secretLabel: string;
  /** Fills the field until the user edits it. */
  defaultSecret?: string;
  /** Asks whether to adopt the restored progress. Without it, the progress is adopted. */
  adoptionLabel?: string;
  /** Rejects with `ErrorDetails`. */
  onRestore: (secret: string, options: RestoreOptions) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the passphrase or code of another journal, then shows the progress of its merge. */
export function RestoreSheet({
  title,
  message,
  SecretField,
  secretLabel,
  defaultSecret = '',
  adoptionLabel,
  onRestore,
  onClose,
}: RestoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const sheet = useSheet(onClose);
  const [secret = defaultSecret, setSecret] = useState<string>();
  const [shouldAdoptProgress, setShouldAdoptProgress] = useState(adoptionLabel === undefined);
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  const [mergedRatio, setMergedRatio] = useState<number | null>(null);
  const isRestoring = mergedRatio !== null;

  function changeSecret(text: string): void {
    setSecret(text);
    setErrorCode(undefined);
  }

  function handleSuccess(): void {
    showToast(t('restore.done'));
    sheet.dismiss();
  }

  function handleFailure({ code = 'unexpected' }: Partial<ErrorDetails>): void {
    setErrorCode(code);
    setMergedRatio(null);
  }

  function startRestore(): void {
    setMergedRatio(0);
    const options = { shouldAdoptProgress, onProgress: setMergedRatio };
    onRestore(secret, options).then(handleSuccess, handleFailure);
  }

  if (isRestoring) {
    return (
      <Sheet controller={sheet} title={title} headerAction={false} onRequestClose={() => undefined}>
        <View style={styles.progress}>
          <Text aria-live="polite" color="textSecondary">
            {t('restore.inProgress')}
          </Text>
          <ProgressBar ratio={mergedRatio} label={t('restore.inProgress')} />
        </View>
      </Sheet>
    );
  }

  return (
    <Sheet
      controller={sheet}
      title={title}
      footer={<Button label={t('restore.confirm')} isDisabled={!secret} onPress={startRestore} />}
    >
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      <SecretField
        label={secretLabel}
        value={secret}
        errorMessage={errorCode && t(`errors.${errorCode}`)}
        onChangeText={changeSecret}
        onSubmitEditing={startRestore}
      />
      {adoptionLabel !== undefined && (
        <Card isNested>
          <SwitchRow
            title={adoptionLabel}
            isOn={shouldAdoptProgress}
            onChange={setShouldAdoptProgress}
          />
        </Card>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginHorizontal: spacing.sm },
  progress: { gap: spacing.lg, padding: spacing.sm },
});
