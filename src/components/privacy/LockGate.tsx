import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useLock } from '../../hooks/useLock';
import { useAppSelector } from '../../store/hooks';
import { applyOpacity, radii, spacing } from '../../theme';
import { EmptyState } from '../common/EmptyState';
import { IconDisc } from '../common/IconDisc';

function LockedState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { unlockJournal } = useLock();
  const isFocused = useIsFocused();
  const isAppActive = useAppSelector((state) => state.device.appStatus === 'active');
  // The prompt itself deactivates the app, so a prompt on each activation would never end.
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (!isFocused) {
      hasPromptedRef.current = false;
    } else if (isAppActive && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      void unlockJournal();
    }
  }, [isFocused, isAppActive, unlockJournal]);

  return (
    <EmptyState
      illustration={
        <View style={[styles.ring, { backgroundColor: applyOpacity(colors.accent, 0.18) }]}>
          <IconDisc icon="lock-closed-outline" size={120} />
        </View>
      }
      title={t('lock.title')}
      message={t('lock.message')}
      action={{ label: t('lock.unlock'), icon: 'finger-print', onPress: unlockJournal }}
    />
  );
}

/** Mounts the body of a private screen only while the journal is unlocked, and prompts on entry. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  return useLock().isLocked ? <LockedState /> : children;
}

const styles = StyleSheet.create({
  ring: { padding: spacing.xl + spacing.xs, borderRadius: radii.full },
});
