import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import appIcon from '../../assets/icons/icon.png';
import { Card } from '../components/common/Card';
import { Introduction } from '../components/common/Introduction';
import { ListRow } from '../components/common/ListRow';
import { PartHeading } from '../components/common/PartHeading';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { Text } from '../components/common/Text';
import { APP_NAME, APP_VERSION } from '../constants/app';
import { spacing } from '../theme';
import type { RootScreenProps } from '../types/navigation';

const TOPICS = [
  { key: 'course', icon: 'trail-sign-outline' },
  { key: 'safety', icon: 'heart-outline' },
  { key: 'privacy', icon: 'shield-checkmark-outline' },
  { key: 'credits', icon: 'language-outline' },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScrollContent>
        <Introduction
          illustration={<Image aria-hidden alt="" source={appIcon} style={styles.icon} />}
          title={APP_NAME}
          message={t('about.version', { version: APP_VERSION })}
        />
        {TOPICS.map(({ key, icon }) => (
          <Card key={key} style={styles.topic}>
            <PartHeading icon={icon} title={t(`about.${key}Title`)} />
            {t(`about.${key}`)
              .split('\n')
              .map((paragraph) => (
                <Text key={paragraph}>{paragraph}</Text>
              ))}
          </Card>
        ))}
        <Card>
          <ListRow
            icon="document-text-outline"
            title={t('about.licences')}
            onPress={() => navigation.navigate('Licences')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 88, height: 88, borderRadius: 20 },
  topic: { gap: spacing.sm, padding: spacing.lg },
});
