import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii } from '../../theme';
import { PAINTINGS } from '../../theme/paintings';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';

const PAINTING_SIZE = 164;

interface EmptyJournalProps {
  onWrite: () => void;
}

export function EmptyJournal({ onWrite }: EmptyJournalProps): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={
        <Card aria-hidden style={styles.frame}>
          <Image
            source={PAINTINGS.dawn}
            contentPosition={{ top: '36%', left: '50%' }}
            style={styles.painting}
          />
        </Card>
      }
      title={t('journal.emptyTitle')}
      message={t('journal.emptyMessage')}
      action={{ label: t('common.write'), icon: 'create-outline', onPress: onWrite }}
    />
  );
}

const styles = StyleSheet.create({
  frame: { padding: 6, borderRadius: radii.full },
  painting: { width: PAINTING_SIZE, height: PAINTING_SIZE, borderRadius: PAINTING_SIZE / 2 },
});
