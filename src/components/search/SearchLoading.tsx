import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetIndexRebuildRatioQuery } from '../../store/api/search';
import { spacing } from '../../theme';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

const POLL_INTERVAL_MS = 300;

export function SearchLoading(): ReactNode {
  const { t } = useTranslation();
  const { data: rebuildRatio } = useGetIndexRebuildRatioQuery(undefined, {
    pollingInterval: POLL_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  });

  return (
    <>
      {typeof rebuildRatio === 'number' && (
        <View style={styles.progress}>
          <Text variant="bodySmall" color="textSecondary">
            {t('search.preparing')}
          </Text>
          <ProgressBar ratio={rebuildRatio} label={t('search.preparing')} />
        </View>
      )}
      <LoadingPlaceholder />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
