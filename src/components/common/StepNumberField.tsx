import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { parseInteger } from '../../utils/numbers';

import { Stepper } from './Stepper';
import { Text } from './Text';
import { TextField } from './TextField';

interface StepNumberFieldProps {
  text: string;
  stepCount: number;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

export function StepNumberField({
  text,
  stepCount,
  isInvalid,
  onChangeText,
}: StepNumberFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <Stepper
        value={parseInteger(text) ?? 0}
        minimum={1}
        maximum={stepCount}
        onChange={(value) => onChangeText(String(value))}
      >
        <TextField
          label={t('onboarding.stepNumber')}
          variant="numberField"
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={1}
          value={text}
          isInvalid={isInvalid}
          onChangeText={onChangeText}
          containerStyle={styles.field}
          style={styles.input}
        />
      </Stepper>
      <Text
        aria-live="polite"
        variant="bodySmall"
        color={isInvalid ? 'error' : 'textSecondary'}
        isCentered
      >
        {t('onboarding.stepRange', { lastNumber: stepCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  field: { width: 124 },
  input: { minHeight: 64, textAlign: 'center' },
});
