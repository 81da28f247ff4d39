import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useStepLookup } from '../../hooks/useStepLookup';
import { formatStepHeading, formatStepLabel } from '../../i18n/steps';
import { radii, spacing } from '../../theme';
import type { StepRef } from '../../types/course';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

import { LinkedStepSheet } from './LinkedStepSheet';
import { StepPickerSheet } from './StepPickerSheet';

interface StepLinkFieldProps {
  step: StepRef | null;
  onChange: (step: StepRef | null) => void;
  onOpenModal: () => void;
}

/** Opens the linked step's text, or a picker when no step is linked. */
export function StepLinkField({
  step: stepRef,
  onChange,
  onOpenModal,
}: StepLinkFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lookUpStep = useStepLookup();
  const [sheetName, setSheetName] = useState<'text' | 'picker' | null>(null);
  const step = stepRef && lookUpStep(stepRef);
  const closeSheet = (): void => setSheetName(null);

  function openSheet(): void {
    onOpenModal();
    setSheetName(step ? 'text' : 'picker');
  }

  return (
    <>
      <View style={[styles.field, step && { backgroundColor: colors.primaryContainer }]}>
        <Touchable
          testID="step-link"
          label={step ? formatStepHeading(t, step) : t('editor.linkStep')}
          onPress={openSheet}
          style={styles.link}
        >
          <Icon name="link-outline" size={18} color="primary" />
          <Text variant="labelSmall" color="primary" numberOfLines={1} style={styles.label}>
            {step ? formatStepLabel(t, step) : t('editor.linkStep')}
          </Text>
          {step && (
            <Text
              variant="bodySmall"
              language={step.language}
              numberOfLines={1}
              style={styles.title}
            >
              {step.title}
            </Text>
          )}
        </Touchable>
        {step && (
          <IconButton
            icon="close-outline"
            label={t('editor.unlinkStep')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {sheetName === 'text' && step && <LinkedStepSheet step={step} onClose={closeSheet} />}
      {sheetName === 'picker' && <StepPickerSheet onSelect={onChange} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.control,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
  },
  label: { flexShrink: 1 },
  title: { flex: 1 },
});
