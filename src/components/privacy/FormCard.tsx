import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

interface FormCardProps {
  title: string;
  children: ReactNode;
}

/** A titled card that stacks fields above their button. */
export function FormCard({ title, children }: FormCardProps): ReactNode {
  return (
    <Section title={title}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
