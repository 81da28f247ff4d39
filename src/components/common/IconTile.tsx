import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes } from '../../theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  isDestructive?: boolean;
  /** The large, round form at the top of a dialog. */
  isRound?: boolean;
}

export function IconTile({ icon, isDestructive, isRound }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isDestructive ? colors.errorContainer : colors.primaryContainer;

  return (
    <View style={[styles.tile, isRound && styles.round, { backgroundColor }]}>
      <Icon name={icon} size={isRound ? 26 : 20} color={isDestructive ? 'error' : 'primary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  round: { width: 56, height: 56, alignSelf: 'center', borderRadius: radii.full },
});
