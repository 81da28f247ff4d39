import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useShareBackupMutation } from '../../store/api/backup';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

import { FormCard } from './FormCard';
import { PassphraseField } from './SecretField';

const MIN_PASSPHRASE_LENGTH = 8;

export function BackupForm(): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [shareBackup, { isLoading }] = useShareBackupMutation();
  const { control, handleSubmit, reset, setFocus } = useForm({
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const submitForm = handleSubmit(async ({ passphrase }) => {
    if (isLoading) return;
    await shareBackup(passphrase)
      .unwrap()
      .then(() => reset(), showError);
  });

  return (
    <FormCard title={t('backup.createSection')}>
      <Text variant="bodySmall" color="textSecondary">
        {t('backup.passphraseAdvice')}
      </Text>
      <Controller
        control={control}
        name="passphrase"
        rules={{
          validate: (text) => [...text].length >= MIN_PASSPHRASE_LENGTH || t('backup.tooShort'),
        }}
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <PassphraseField
            ref={ref}
            label={t('backup.passphrase')}
            value={value}
            errorMessage={fieldState.error?.message}
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={onChange}
            onSubmitEditing={() => setFocus('confirmation')}
          />
        )}
      />
      <Controller
        control={control}
        name="confirmation"
        rules={{ validate: (text, { passphrase }) => text === passphrase || t('backup.mismatch') }}
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <PassphraseField
            ref={ref}
            label={t('backup.repeatPassphrase')}
            value={value}
            errorMessage={fieldState.error?.message}
            onChangeText={onChange}
            onSubmitEditing={submitForm}
          />
        )}
      />
      <Button
        label={t('backup.create')}
        icon="share-outline"
        isBusy={isLoading}
        onPress={submitForm}
      />
    </FormCard>
  );
}
