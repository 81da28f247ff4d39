import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UiLanguage } from '../../constants/languages';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { sizes, spacing } from '../../theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Where the text of a row with an icon starts, and so its divider. */
export const ICON_ROW_TEXT_INSET = sizes.iconTile + spacing.md * 2;

export interface RowContentProps {
  title: string;
  titleLanguage?: UiLanguage;
  subtitle?: string;
  /** Shown after the title, or under it when both do not fit on one line. */
  value?: string;
  icon?: IconName;
  isEmphasized?: boolean;
  isDestructive?: boolean;
  accessory?: ReactNode;
}

/** The layout that all list rows share. On its own, it is a row that does not respond. */
export function RowContent({
  title,
  titleLanguage,
  subtitle,
  value,
  icon,
  isEmphasized,
  isDestructive,
  accessory,
}: RowContentProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const hasIcon = icon !== undefined && !hasLargeText;

  return (
    <View style={[styles.row, !hasIcon && styles.withoutIcon, !!subtitle && styles.twoLines]}>
      {hasIcon && <IconTile icon={icon} isDestructive={isDestructive} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text
            variant={isEmphasized ? 'label' : 'body'}
            color={isDestructive ? 'error' : 'textPrimary'}
            language={titleLanguage}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="bodySmall" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: 14,
    paddingVertical: 10,
  },
  withoutIcon: { paddingStart: spacing.lg },
  twoLines: { minHeight: 68 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { flexShrink: 1 },
});
