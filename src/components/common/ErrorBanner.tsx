import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

interface ErrorBannerProps {
  onRetry: () => void;
}

/** Stands in for one part of a screen whose query failed. */
export function ErrorBanner({ onRetry }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Banner
      icon="alert-circle-outline"
      tone="error"
      message={t('common.errorTitle')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
