import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from './Button';

interface ShowMoreButtonProps {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ShowMoreButton(props: ShowMoreButtonProps): ReactNode {
  const { t } = useTranslation();

  return <Button {...props} label={t('common.showMore')} variant="text" />;
}
