import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../store/hooks';
import { sessionSaveRetried } from '../../store/slices/timer';
import type { ErrorDetails } from '../../types/errors';
import { Banner } from '../common/Banner';

interface SaveErrorBannerProps {
  /** Adds the cause, where there is room for it. */
  error?: ErrorDetails;
}

export function SaveErrorBanner({ error }: SaveErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <Banner
      icon="alert-circle-outline"
      tone="error"
      title={error && t('timer.notSaved')}
      message={error ? t(`errors.${error.code}`) : t('timer.notSaved')}
      action={{ label: t('common.tryAgain'), onPress: () => dispatch(sessionSaveRetried()) }}
    />
  );
}
