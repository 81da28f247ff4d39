import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Footer } from '../components/common/Footer';
import { IconButton } from '../components/common/IconButton';
import { LanguageScope } from '../components/common/LanguageScope';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { Text } from '../components/common/Text';
import { AdjacentStepLink } from '../components/reader/AdjacentStepLink';
import { LanguageNotice } from '../components/reader/LanguageNotice';
import { ReviewHeading } from '../components/reader/ReviewHeading';
import { SetPositionButton } from '../components/reader/SetPositionButton';
import { StepContent } from '../components/reader/StepContent';
import { StepMarkStatus } from '../components/reader/StepMarkStatus';
import { getStepIndex, isSameStep } from '../domain/course';
import { useProgress } from '../hooks/useProgress';
import { formatStepLabel, getStep } from '../i18n/steps';
import { useAppSelector } from '../store/hooks';
import { selectStepLanguage } from '../store/selectors';
import { spacing } from '../theme';
import type { StepRef } from '../types/course';
import type { RootScreenProps } from '../types/navigation';

export function ReaderScreen({ route, navigation }: RootScreenProps<'Reader'>): ReactNode {
  const { t } = useTranslation();
  const { displayedStep } = useProgress();
  const stepLanguage = useAppSelector(selectStepLanguage);
  const { step: stepRef, language = stepLanguage } = route.params;
  const step = getStep(stepRef, language);
  const showStep = (target: StepRef): void => navigation.setParams({ step: target });

  return (
    <Screen color="surface">
      <ScreenHeader
        title={formatStepLabel(t, step)}
        end={
          <IconButton
            icon="create-outline"
            label={t('reader.write')}
            onPress={() => navigation.navigate('Editor', { step: stepRef })}
          />
        }
      />
      <ScrollView key={getStepIndex(step)} keyboardShouldPersistTaps="handled">
        <View style={styles.top}>
          <LanguageNotice step={step} requestedLanguage={language} />
          <LanguageScope language={step.language} style={styles.heading}>
            <Text variant="overline" color="primary">
              {step.stageName}
            </Text>
            <Text role="heading" variant="title">
              {step.title}
            </Text>
          </LanguageScope>
          {step.isReview && <ReviewHeading step={step} />}
        </View>
        <StepContent step={step} />
        <StepMarkStatus step={stepRef} />
      </ScrollView>
      <Footer isBar>
        {!isSameStep(step, displayedStep) && <SetPositionButton step={stepRef} />}
        <View style={styles.links}>
          <AdjacentStepLink step={stepRef} offset={-1} onSelect={showStep} />
          <AdjacentStepLink step={stepRef} offset={1} onSelect={showStep} />
        </View>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  heading: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  links: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.lg,
    marginVertical: -spacing.xs,
  },
});
