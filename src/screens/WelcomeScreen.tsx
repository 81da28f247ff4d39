import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { PaintedScreen } from '../components/common/PaintedScreen';
import { PaintingPanel } from '../components/common/PaintingPanel';
import { PrivacyNote } from '../components/common/PrivacyNote';
import { Text } from '../components/common/Text';
import { OnboardingFooter } from '../components/onboarding/OnboardingFooter';
import { StepLanguageRow } from '../components/settings/StepLanguageRow';
import { APP_NAME } from '../constants/app';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../theme';
import type { RootScreenProps } from '../types/navigation';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();

  return (
    <PaintedScreen>
      <PaintingPanel
        heading={
          <View style={styles.heading}>
            <Text role="heading" variant="wordmark" color="onPainting" language="en" isCentered>
              {APP_NAME}
            </Text>
            <Text
              variant="reading"
              color="onPainting"
              isCentered
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t('onboarding.tagline')}
            </Text>
          </View>
        }
      >
        <View style={styles.content}>
          <Text isCentered>{t('onboarding.summary')}</Text>
          <PrivacyNote text={t('onboarding.privacy')} />
          <Card isNested style={styles.language}>
            <StepLanguageRow icon="language-outline" title={t('onboarding.stepLanguage')} />
          </Card>
        </View>
        <OnboardingFooter pageIndex={0}>
          <Button
            label={t('onboarding.begin')}
            onPress={() => navigation.navigate('StartingStep')}
          />
          <Button
            label={t('onboarding.restore')}
            variant="text"
            onPress={() => navigation.navigate('Restore')}
            style={styles.restore}
          />
        </OnboardingFooter>
      </PaintingPanel>
    </PaintedScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xl, paddingTop: '14%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  language: { marginTop: spacing.sm },
  restore: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
