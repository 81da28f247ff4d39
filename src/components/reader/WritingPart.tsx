import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLock } from '../../hooks/useLock';
import { spacing } from '../../theme';
import type { IconName } from '../common/Icon';
import { PartHeading } from '../common/PartHeading';
import { UnlockRow } from '../privacy/UnlockRow';

interface WritingPartProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** A part of a step that shows the user's writing, or an Unlock row while the journal is locked. */
export function WritingPart({ icon, title, children }: WritingPartProps): ReactNode {
  const { isLocked } = useLock();

  return (
    <View style={styles.part}>
      <PartHeading icon={icon} title={title} style={styles.heading} />
      {isLocked ? <UnlockRow /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  part: { gap: spacing.sm },
  heading: { marginHorizontal: spacing.sm },
});
