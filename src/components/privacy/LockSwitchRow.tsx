import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useAuthentication } from '../../hooks/useAuthentication';
import { useGetEnrolledLevelQuery, useSetLockOnMutation } from '../../store/api/privacy';
import { useAppSelector } from '../../store/hooks';
import { selectLockOn } from '../../store/slices/lock';
import { SwitchRow } from '../common/SwitchRow';

interface LockSwitchRowProps {
  title: string;
  subtitle?: string;
}

export function LockSwitchRow({ title, subtitle }: LockSwitchRowProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const authenticate = useAuthentication();
  const lockOn = useAppSelector(selectLockOn);
  const isAppActive = useAppSelector((state) => state.device.appStatus === 'active');
  const { data: enrolledLevel = 'biometric', refetch } = useGetEnrolledLevelQuery();
  const [setLockOn] = useSetLockOnMutation();
  // A lock that is already on falls back to the passcode, and can still be switched off.
  const isDisabled = !lockOn && enrolledLevel !== 'biometric';

  // The user may return from enrolling a face or a fingerprint.
  useEffect(() => {
    if (isAppActive) void refetch();
  }, [isAppActive, refetch]);

  function getSubtitle(): string | undefined {
    if (isDisabled) return t('lock.notEnrolled');
    return enrolledLevel === 'none' ? t('lock.noScreenLock') : subtitle;
  }

  async function changeLock(isOn: boolean): Promise<void> {
    if (await authenticate(t('lock.confirmPrompt')))
      await setLockOn(isOn).unwrap().catch(showError);
  }

  return (
    <SwitchRow
      icon="finger-print-outline"
      title={title}
      subtitle={getSubtitle()}
      isOn={lockOn}
      isDisabled={isDisabled}
      onChange={changeLock}
    />
  );
}
