import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { IconDisc } from '../components/common/IconDisc';
import { Introduction } from '../components/common/Introduction';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { OnboardingFooter } from '../components/onboarding/OnboardingFooter';
import { LockSwitchRow } from '../components/privacy/LockSwitchRow';
import { ReminderOffer } from '../components/reminders/ReminderOffer';
import { useToast } from '../contexts/ToastContext';
import { useStartCourseMutation } from '../store/api/progress';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectStepLanguage } from '../store/selectors';
import { settingsChanged } from '../store/slices/settings';
import type { RootScreenProps } from '../types/navigation';

export function OptionalFeaturesScreen({ route }: RootScreenProps<'OptionalFeatures'>): ReactNode {
  const { step } = route.params;
  const { t } = useTranslation();
  const { showError } = useToast();
  const dispatch = useAppDispatch();
  const stepLanguage = useAppSelector(selectStepLanguage);
  const [startCourse] = useStartCourseMutation();

  function finishOnboarding(): void {
    // Highlights belong to one language, so it must not change with the device's language.
    dispatch(settingsChanged({ stepLanguage }));
    startCourse(step).unwrap().catch(showError);
  }

  return (
    <Screen>
      <ScreenHeader
        end={<Button label={t('onboarding.skip')} variant="text" onPress={finishOnboarding} />}
      />
      <ScrollContent hasFooter>
        <Introduction
          illustration={<IconDisc icon="notifications-outline" />}
          title={t('onboarding.optionalTitle')}
          message={t('onboarding.optionalMessage')}
        />
        <Section title={t('reminders.title')}>
          <ReminderOffer />
        </Section>
        <Section title={t('onboarding.privacySection')}>
          <Card>
            <LockSwitchRow
              title={t('onboarding.lock')}
              subtitle={t('onboarding.lockDescription')}
            />
          </Card>
        </Section>
      </ScrollContent>
      <OnboardingFooter pageIndex={2}>
        <Button
          label={t('onboarding.finish', { number: step.number })}
          onPress={finishOnboarding}
        />
      </OnboardingFooter>
    </Screen>
  );
}
