import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';

import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

/** Keeps a secret out of the keyboard's dictionary and its suggestions. */
const UNASSISTED_INPUT = { autoCorrect: false, spellCheck: false } satisfies TextInputProps;

export interface SecretFieldProps extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'returnKeyType' | 'submitBehavior'
> {
  label: string;
  errorMessage?: string;
  onSubmitEditing: () => void;
  ref?: Ref<TextInput>;
}

export function PassphraseField(props: SecretFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      {...UNASSISTED_INPUT}
      autoCapitalize="none"
      placeholder={props.label}
      secureTextEntry={!isVisible}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('backup.hidePassphrase') : t('backup.showPassphrase')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

/** Several lines high, so that all 52 characters can be checked at once. */
export function RecoveryCodeField(props: SecretFieldProps): ReactNode {
  return (
    <TextField
      {...UNASSISTED_INPUT}
      multiline
      autoCapitalize="characters"
      autoComplete="off"
      keyboardType="ascii-capable"
      returnKeyType="go"
      submitBehavior="blurAndSubmit"
      placeholder={props.label}
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'left', writingDirection: 'ltr' },
});
