import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { PrivacyNote } from '../components/common/PrivacyNote';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { EraseEverythingRow } from '../components/privacy/EraseEverythingRow';
import { AppearanceSettings } from '../components/settings/AppearanceSettings';
import { JournalSettings } from '../components/settings/JournalSettings';
import { PracticeSettings } from '../components/settings/PracticeSettings';
import { RestartDialog } from '../components/settings/RestartDialog';
import { StepLanguageRow } from '../components/settings/StepLanguageRow';
import { LANGUAGE_NAMES } from '../constants/languages';
import { useAppSelector } from '../store/hooks';
import { selectUiLanguage } from '../store/selectors';
import type { RootScreenProps } from '../types/navigation';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const uiLanguage = useAppSelector(selectUiLanguage);
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollContent>
        <PracticeSettings />
        <Section title={t('settings.languageSection')}>
          <ListGroup>
            <StepLanguageRow icon="book-outline" title={t('settings.stepLanguage')} />
            <ListRow
              icon="language-outline"
              title={t('settings.uiLanguage')}
              value={LANGUAGE_NAMES[uiLanguage]}
              onPress={() => navigation.navigate('InterfaceLanguage')}
            />
          </ListGroup>
        </Section>
        <JournalSettings />
        <AppearanceSettings />
        <ListGroup>
          <ListRow
            icon="information-circle-outline"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="refresh-outline"
            title={t('settings.restart')}
            subtitle={t('settings.restartDescription')}
            isDestructive
            accessory={null}
            onPress={() => setIsConfirmingRestart(true)}
          />
          <EraseEverythingRow />
        </ListGroup>
        <PrivacyNote text={t('settings.privacy')} />
      </ScrollContent>
      {isConfirmingRestart && (
        <RestartDialog series="main" onClose={() => setIsConfirmingRestart(false)} />
      )}
    </Screen>
  );
}
