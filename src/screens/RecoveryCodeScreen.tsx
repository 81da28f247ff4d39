import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { ErrorState } from '../components/common/ErrorState';
import { IconDisc } from '../components/common/IconDisc';
import { Introduction } from '../components/common/Introduction';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { LockGate } from '../components/privacy/LockGate';
import { RecoveryCodeCard } from '../components/privacy/RecoveryCodeCard';
import { useToast } from '../contexts/ToastContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useGetRecoveryCodeQuery, useMarkRecoveryCodeOfferedMutation } from '../store/api/privacy';

function RecoveryCodeContent(): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const navigation = useAppNavigation();
  const { data: code, error, refetch } = useGetRecoveryCodeQuery();
  const [markOffered, { isLoading }] = useMarkRecoveryCodeOfferedMutation();
  if (error) return <ErrorState error={error} onRetry={refetch} />;

  function confirmSaved(): void {
    markOffered().unwrap().then(navigation.goBack, showError);
  }

  return (
    <ScrollContent>
      <Introduction
        illustration={<IconDisc icon="key-outline" />}
        title={t('recoveryCode.heading')}
        message={t('recoveryCode.message')}
      />
      {code !== undefined && <RecoveryCodeCard code={code} />}
      <Banner
        icon="information-circle-outline"
        tone="secondary"
        message={t('recoveryCode.advice')}
      />
      {/* Not in a footer, which would hide the end of the code on a small screen. */}
      <Button
        label={t('recoveryCode.saved')}
        isBusy={isLoading}
        onPress={confirmSaved}
        style={styles.confirm}
      />
    </ScrollContent>
  );
}

export function RecoveryCodeScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('recoveryCode.title')} />
      <LockGate>
        <RecoveryCodeContent />
      </LockGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  confirm: { marginTop: 'auto' },
});
