import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { durationsMs } from '../theme';
import type { ErrorDetails } from '../types/errors';

interface Toast {
  message: string;
  kind: 'info' | 'error';
}

interface ToastActions {
  showToast: (message: string, kind?: Toast['kind']) => void;
  /** Takes what `unwrap()` rejects with. For a thrown value, pass `getErrorDetails(error)`. */
  showError: (error: Partial<ErrorDetails>) => void;
}

interface ToastState {
  toast: Toast | null;
  /** The mounted hosts, bottom first. A modal covers the root, so the last host shows the toast. */
  hostIds: string[];
  setHostIds: (update: (hostIds: string[]) => string[]) => void;
}

const ToastActionsContext = createContext<ToastActions | null>(null);
const ToastStateContext = createContext<ToastState | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const actions = useMemo<ToastActions>(
    () => ({
      showToast: (message, kind = 'info') => setToast({ message, kind }),
      showError: ({ code = 'unexpected' }) =>
        setToast({ message: t(`errors.${code}`), kind: 'error' }),
    }),
    [t],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), durationsMs.toast);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext value={{ toast, hostIds, setHostIds }}>{children}</ToastStateContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  const actions = use(ToastActionsContext);
  if (!actions) throw new Error('useToast was called outside ToastProvider');
  return actions;
}

/** Registers the host `hostId`, and returns the current toast while that host is the topmost. */
export function useHostedToast(hostId: string): Toast | null {
  const state = use(ToastStateContext);
  if (!state) throw new Error('useHostedToast was called outside ToastProvider');
  const { toast, hostIds, setHostIds } = state;

  useEffect(() => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, [hostId, setHostIds]);

  return hostIds.at(-1) === hostId ? toast : null;
}
