import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/common/Button';
import { IconDisc } from '../components/common/IconDisc';
import { Introduction } from '../components/common/Introduction';
import { ScrollContent } from '../components/common/ScrollContent';
import { RecoveryCodeForm } from '../components/privacy/RecoveryCodeForm';
import { StartupOptions } from '../components/privacy/StartupOptions';
import { useToast } from '../contexts/ToastContext';
import { useAppDispatch } from '../store/hooks';
import { openJournal } from '../store/slices/startup';
import type { ErrorDetails } from '../types/errors';

interface StartupFailureScreenProps {
  error: ErrorDetails;
}

/** Drawn in place of the navigator while no journal is open. */
export function StartupFailureScreen({ error: { code } }: StartupFailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const needsKey = code === 'wrongKey' || code === 'keyStorageUnavailable';
  // Any other failure may pass, so it offers nothing that replaces the journal.
  const isUnreadable = code === 'wrongKey' || code === 'damagedFile';

  async function retryOpening(): Promise<void> {
    if (!(await dispatch(openJournal()))) showToast(t('startup.retryFailed'), 'error');
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollContent style={styles.content}>
        <Introduction
          illustration={<IconDisc icon={needsKey ? 'lock-closed-outline' : 'cloudy-outline'} />}
          title={isUnreadable ? t('startup.unreadableTitle') : t('startup.failedTitle')}
          message={t(`errors.${code}`)}
        />
        {!isUnreadable && (
          <Button label={t('common.tryAgain')} icon="refresh" onPress={retryOpening} />
        )}
        {needsKey && <RecoveryCodeForm />}
        {isUnreadable && <StartupOptions onRetry={retryOpening} />}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { justifyContent: 'center' },
});
