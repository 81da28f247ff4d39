import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import {
  useGetShouldOfferRecoveryCodeQuery,
  useMarkRecoveryCodeOfferedMutation,
} from '../../store/api/privacy';
import { radii } from '../../theme';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';

/** Shown from the third entry until the user opens or closes it. */
export function RecoveryCodeOffer(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showError } = useToast();
  const navigation = useAppNavigation();
  const { data: shouldOffer } = useGetShouldOfferRecoveryCodeQuery();
  const [markOffered] = useMarkRecoveryCodeOfferedMutation();
  if (!shouldOffer) return null;

  function closeOffer(): void {
    markOffered().unwrap().catch(showError);
  }

  function acceptOffer(): void {
    closeOffer();
    navigation.navigate('RecoveryCode');
  }

  return (
    <View style={[styles.offer, { backgroundColor: colors.secondaryContainer }]}>
      <View style={styles.banner}>
        <Banner
          icon="key-outline"
          tone="secondary"
          message={t('recoveryCode.offer')}
          action={{ label: t('recoveryCode.show'), onPress: acceptOffer }}
        />
      </View>
      <IconButton icon="close" label={t('common.close')} onPress={closeOffer} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', borderRadius: radii.card },
  banner: { flex: 1 },
});
