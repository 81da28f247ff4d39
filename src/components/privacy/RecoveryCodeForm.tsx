import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../store/hooks';
import { openWithRecoveryCode } from '../../store/thunks/startupRecovery';
import type { ErrorDetails } from '../../types/errors';
import { getErrorDetails } from '../../utils/errors';
import { Button } from '../common/Button';

import { FormCard } from './FormCard';
import { RecoveryCodeField } from './SecretField';

export function RecoveryCodeForm(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<ErrorDetails>();

  function changeCode(text: string): void {
    setCode(text);
    setFailure(undefined);
  }

  function submitCode(): void {
    dispatch(openWithRecoveryCode(code)).catch((error) => setFailure(getErrorDetails(error)));
  }

  return (
    <FormCard title={t('startup.codeSection')}>
      <RecoveryCodeField
        label={t('recoveryCode.title')}
        value={code}
        errorMessage={failure && t(`errors.${failure.code}`)}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
      />
      <Button label={t('startup.open')} onPress={submitCode} />
    </FormCard>
  );
}
