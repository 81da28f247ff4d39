import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { radii, sizes, spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function SearchBarButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();

  return (
    <Touchable
      label={t('search.placeholder')}
      onPress={() => navigation.navigate('Search')}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon name="search-outline" color="textSecondary" />
      <Text color="textSecondary" numberOfLines={1} style={styles.placeholder}>
        {t('search.placeholder')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  placeholder: { flex: 1 },
});
