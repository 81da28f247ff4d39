import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useTextLanguage } from '../../contexts/TextLanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getTextStyle, radii, sizes, spacing, type TextVariant } from '../../theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** What a screen reader announces. */
  label: string;
  variant?: TextVariant;
  icon?: IconName;
  accessory?: ReactNode;
  /** Shown under the field, which takes the error colour. */
  errorMessage?: string;
  isInvalid?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  variant = 'body',
  icon,
  accessory,
  errorMessage,
  isInvalid = errorMessage !== undefined,
  containerStyle,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { language, direction } = useTextLanguage();
  const [isFocused, setIsFocused] = useState(false);
  // iOS misplaces the text of a single-line input that has a line height.
  const { lineHeight, ...fontStyle } = getTextStyle(variant, language);
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  useAnnouncement(errorMessage);

  return (
    <View style={[styles.container, containerStyle]}>
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          { backgroundColor: colors.surface },
          { borderColor: isInvalid ? colors.error : validBorderColor },
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            fontStyle,
            { color: colors.textPrimary, textAlign: direction === 'rtl' ? 'right' : 'left' },
            props.multiline && [styles.multiline, { lineHeight }],
            style,
          ]}
        />
        {accessory}
      </View>
      {errorMessage !== undefined && (
        <Text role="alert" variant="bodySmall" color="error" style={styles.error}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  focused: { padding: 0, borderWidth: 2 },
  icon: { marginStart: spacing.md, marginEnd: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 92, maxHeight: 180, paddingVertical: 10, textAlignVertical: 'top' },
  error: { marginHorizontal: spacing.xs },
});
