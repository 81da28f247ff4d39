import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';

import { IconButton } from './IconButton';

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />;
}
