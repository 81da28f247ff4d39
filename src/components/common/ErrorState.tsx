import type { SerializedError } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorCode, ErrorDetails } from '../../types/errors';

import { EmptyState } from './EmptyState';
import { IconDisc } from './IconDisc';

interface ErrorStateProps {
  /** The `error` of a query. */
  error?: ErrorDetails | SerializedError;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const code = (error?.code ?? 'unexpected') as ErrorCode;

  return (
    <EmptyState
      illustration={<IconDisc icon="cloudy-outline" />}
      title={t('common.errorTitle')}
      message={t(`errors.${code}`)}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
