import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
  errorMessage?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { label, value, onChangeText } = props;
  const { t } = useTranslation();

  return (
    <TextField
      {...props}
      icon="search-outline"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      accessory={
        value !== '' && (
          <IconButton icon="close" label={t('common.clear')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
