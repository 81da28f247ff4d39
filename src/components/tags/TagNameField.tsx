import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_TAG_LENGTH } from '../../constants/limits';
import { getTagNameLength } from '../../domain/tagName';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

interface TagNameFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (value: string) => void;
  onSubmit: () => void;
}

export function TagNameField({ onSubmit, ...props }: TagNameFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const length = getTagNameLength(props.value);

  return (
    <TextField
      {...props}
      icon="pricetag-outline"
      placeholder={props.label}
      autoCapitalize="none"
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={() => onSubmit()}
      errorMessage={length > MAX_TAG_LENGTH ? t('errors.invalidTagName') : undefined}
      accessory={
        length > 0 && (
          <Text variant="caption" color="textSecondary" style={styles.counter}>
            {`${formatNumber(length)} / ${formatNumber(MAX_TAG_LENGTH)}`}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  counter: { marginEnd: spacing.md },
});
