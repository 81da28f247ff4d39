import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

interface EraseButtonProps {
  label: string;
  confirmationTitle: string;
  /** Called once the user has confirmed. */
  onErase: () => void;
}

export function EraseButton({ label, confirmationTitle, onErase }: EraseButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmErase(): void {
    setIsConfirming(false);
    onErase();
  }

  return (
    <>
      <Button label={label} variant="destructiveText" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          icon="trash-outline"
          title={confirmationTitle}
          message={t('recentlyDeleted.eraseMessage')}
          confirmLabel={label}
          isDestructive
          onConfirm={confirmErase}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
