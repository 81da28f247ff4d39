import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { IconDisc } from '../components/common/IconDisc';
import { Introduction } from '../components/common/Introduction';
import { RadioRow } from '../components/common/RadioRow';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { SeriesControl } from '../components/common/SeriesControl';
import { StepNumberField } from '../components/common/StepNumberField';
import { OnboardingFooter } from '../components/onboarding/OnboardingFooter';
import { useTheme } from '../contexts/ThemeContext';
import { isValidStep, STEP_COUNTS } from '../domain/course';
import { formatStepLabel } from '../i18n/steps';
import { spacing } from '../theme';
import type { Series, StepRef } from '../types/course';
import type { RootScreenProps } from '../types/navigation';
import { parseInteger } from '../utils/numbers';

const FIRST_STEP: StepRef = { series: 'main', number: 1 };

interface StartingStepForm {
  isResuming: boolean;
  series: Series;
  numberText: string;
}

export function StartingStepScreen({ navigation }: RootScreenProps<'StartingStep'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { control } = useForm<StartingStepForm>({
    defaultValues: { isResuming: false, series: 'main', numberText: '2' },
  });
  const { field: isResuming } = useController({ control, name: 'isResuming' });
  const { field: series } = useController({ control, name: 'series' });
  const { field: numberText } = useController({ control, name: 'numberText' });
  const step = isResuming.value
    ? { series: series.value, number: parseInteger(numberText.value) ?? 0 }
    : FIRST_STEP;
  const selectedStyle = { outlineWidth: 2, outlineColor: colors.primary };

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent hasFooter style={styles.content}>
        <Introduction
          illustration={<IconDisc icon="footsteps-outline" />}
          title={t('onboarding.startTitle')}
          message={t('onboarding.startMessage')}
        />
        <Card style={!isResuming.value && [styles.selected, selectedStyle]}>
          <RadioRow
            title={formatStepLabel(t, FIRST_STEP)}
            subtitle={t('onboarding.firstStepDescription')}
            isEmphasized
            isSelected={!isResuming.value}
            onSelect={() => isResuming.onChange(false)}
          />
        </Card>
        <Card style={isResuming.value && [styles.selected, selectedStyle]}>
          <RadioRow
            title={t('onboarding.laterStep')}
            subtitle={t('onboarding.laterStepDescription')}
            isEmphasized
            isSelected={isResuming.value}
            onSelect={() => isResuming.onChange(true)}
          />
          {isResuming.value && (
            <View style={styles.details}>
              <SeriesControl value={series.value} onChange={series.onChange} />
              <StepNumberField
                text={numberText.value}
                stepCount={STEP_COUNTS[series.value]}
                isInvalid={!isValidStep(step)}
                onChangeText={numberText.onChange}
              />
            </View>
          )}
        </Card>
      </ScrollContent>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={{ backgroundColor: colors.background }}
      >
        <OnboardingFooter pageIndex={1}>
          <Button
            label={t('common.continue')}
            isDisabled={!isValidStep(step)}
            onPress={() => navigation.navigate('OptionalFeatures', { step })}
          />
        </OnboardingFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  selected: { outlineStyle: 'solid', outlineOffset: -2 },
  details: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
});
