import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { EntryForm } from '../../hooks/useEntryForm';
import { Dialog } from '../common/Dialog';

interface UnsavedChangesGuardProps {
  form: EntryForm;
}

/** Saves before the screen closes. If that fails, the screen stays until the user decides. */
export function UnsavedChangesGuard({ form }: UnsavedChangesGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSavingRef = useRef(false);

  usePreventRemove(form.saveStatus === 'unsaved', async ({ data: { action } }) => {
    // A second action during the save would also close the screen under the editor.
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const isSaved = await form.flushChanges();
    isSavingRef.current = false;
    if (isSaved) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <Dialog
      icon="alert-circle-outline"
      title={t('editor.leaveTitle')}
      message={t('editor.leaveMessage')}
      confirmLabel={t('editor.leaveConfirm')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        form.discardChanges();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
