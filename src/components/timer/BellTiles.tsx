import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectTimerPreferences } from '../../store/slices/timer';
import { spacing } from '../../theme';
import type { Bell, BellKind } from '../../types/timer';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

import { BellSheet } from './BellSheet';

const BELL_KINDS: BellKind[] = ['start', 'interval', 'end'];

interface BellTilesProps {
  onBellSelected: (bell: Bell | null) => void;
}

export function BellTiles({ onBellSelected }: BellTilesProps): ReactNode {
  const { t } = useTranslation();
  const preferences = useAppSelector(selectTimerPreferences);
  const [openKind, setOpenKind] = useState<BellKind | null>(null);

  function formatValue(kind: BellKind): string {
    const bell = preferences[`${kind}Bell`];
    return kind === 'interval' && bell
      ? t('timer.interval', { minutes: preferences.intervalMinutes })
      : t(`timer.bells.${bell ?? 'none'}`);
  }

  return (
    <>
      <View style={styles.tiles}>
        {BELL_KINDS.map((kind) => (
          <Touchable
            key={kind}
            label={`${t(`timer.bellTitles.${kind}`)}, ${formatValue(kind)}`}
            onPress={() => setOpenKind(kind)}
            style={styles.target}
          >
            <Card style={styles.tile}>
              <View style={styles.heading}>
                <Text variant="caption" color="textSecondary" style={styles.kind}>
                  {t(`timer.bellKinds.${kind}`)}
                </Text>
                <Icon name="chevron-down" size={14} color="textSecondary" />
              </View>
              <Text variant="labelSmall">{formatValue(kind)}</Text>
            </Card>
          </Touchable>
        ))}
      </View>
      {openKind && (
        <BellSheet
          kind={openKind}
          onBellSelected={onBellSelected}
          onClose={() => setOpenKind(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // A tile is as wide as its text, so long names wrap the tiles instead of breaking a word.
  target: { flexGrow: 1, flexShrink: 1, minWidth: '30%' },
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.md, paddingEnd: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  kind: { flexShrink: 1 },
});
