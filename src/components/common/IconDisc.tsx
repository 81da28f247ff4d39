import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '../../theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  size?: number;
}

export function IconDisc({ icon, size = 72 }: IconDiscProps): ReactNode {
  return (
    <Card style={[styles.disc, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.44)} color="primary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
