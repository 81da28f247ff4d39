import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card } from '../common/Card';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

interface StepperCardProps extends Omit<ComponentProps<typeof Stepper>, 'children'> {
  title: string;
  caption: string;
}

export function StepperCard({ title, caption, ...stepperProps }: StepperCardProps): ReactNode {
  return (
    <Card isNested style={styles.card}>
      <Stepper {...stepperProps}>
        <Text variant="label" isCentered>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered>
          {caption}
        </Text>
      </Stepper>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
