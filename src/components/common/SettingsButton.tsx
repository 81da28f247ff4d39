import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';

import { IconButton, type IconButtonVariant } from './IconButton';

interface SettingsButtonProps {
  variant?: IconButtonVariant;
}

export function SettingsButton({ variant }: SettingsButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <IconButton
      icon="settings-outline"
      label={t('settings.title')}
      variant={variant}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
