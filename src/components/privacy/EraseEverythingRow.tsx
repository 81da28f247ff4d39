import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useAuthentication } from '../../hooks/useAuthentication';
import { useAppDispatch } from '../../store/hooks';
import { eraseEverything } from '../../store/thunks/eraseEverything';
import { getErrorDetails } from '../../utils/errors';
import { ListRow } from '../common/ListRow';

import { TypedConfirmationDialog } from './TypedConfirmationDialog';

export function EraseEverythingRow(): ReactNode {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const authenticate = useAuthentication();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmErase(): Promise<void> {
    if (!(await authenticate(t('lock.confirmPrompt')))) return;
    try {
      await dispatch(eraseEverything());
      showToast(t('erase.done'));
    } catch (error) {
      showError(getErrorDetails(error));
    }
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        title={t('erase.action')}
        isDestructive
        accessory={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <TypedConfirmationDialog
          icon="trash-outline"
          title={t('erase.title')}
          message={t('erase.message')}
          word={t('erase.word')}
          confirmLabel={t('erase.action')}
          onConfirm={confirmErase}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
