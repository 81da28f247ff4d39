import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPracticeActive } from '../../store/slices/timer';
import { configureAudioSession } from '../../store/thunks/timer';
import { Banner } from '../common/Banner';

export function SoundErrorBanner(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const error = useAppSelector((state) => state.timer.soundError);
  const canRetry = useAppSelector(selectIsPracticeActive);
  if (!error) return null;
  const retryAction = {
    label: t('common.tryAgain'),
    onPress: () => dispatch(configureAudioSession()),
  };

  return (
    <Banner
      icon="volume-mute-outline"
      tone="error"
      message={t(`errors.${error.code}`)}
      action={canRetry ? retryAction : undefined}
    />
  );
}
