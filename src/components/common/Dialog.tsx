import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { durationsMs, radii, spacing } from '../../theme';

import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

interface DialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Drawn between the message and the buttons. */
  children?: ReactNode;
}

/** A confirmation, shown for as long as it is mounted. */
export function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();

  useEffect(() => {
    if (isDestructive) haptics.play('warning');
  }, [haptics, isDestructive]);

  return (
    <ModalLayer label={title} onRequestClose={onCancel}>
      <Animated.View
        entering={FadeIn.duration(durationsMs.reducedMotion)}
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.container}
          >
            <Card style={styles.dialog}>
              <IconTile icon={icon} isDestructive={isDestructive} isRound />
              <View style={styles.group}>
                <Text role="heading" variant="subtitle" isCentered maxFontSizeMultiplier={1.8}>
                  {title}
                </Text>
                <Text color="textSecondary" isCentered>
                  {message}
                </Text>
              </View>
              {children}
              <View style={styles.group}>
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? 'destructive' : 'filled'}
                  isDisabled={isConfirmDisabled}
                  onPress={onConfirm}
                />
                <Button
                  label={cancelLabel ?? t('common.cancel')}
                  variant="text"
                  onPress={onCancel}
                />
              </View>
            </Card>
          </ScrollView>
        </KeyboardAvoidingView>
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 326,
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: spacing.sm,
    borderRadius: radii.sheet,
  },
  group: { gap: 6 },
});
