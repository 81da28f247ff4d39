import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';

interface RetryBannerProps {
  onRetry: () => void;
}

/** Reports a failed query whose screen is still usable without it. */
export function RetryBanner({ onRetry }: RetryBannerProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={t('common.errorTitle')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
