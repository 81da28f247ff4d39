import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../store/hooks';
import { sessionSaveRetried } from '../../store/slices/timer';
import type { ErrorDetails } from '../../types/errors';
import { Banner } from '../common/Banner';

interface SaveErrorBannerProps {
  error: ErrorDetails;
}

export function SaveErrorBanner({ error }: SaveErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <Banner
      icon="alert-circle-outline"
      tone="error"
      title={t('timer.notSaved')}
      message={t(`errors.${error.code}`)}
      action={{ label: t('common.tryAgain'), onPress: () => dispatch(sessionSaveRetried()) }}
    />
  );
}
