import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTextLanguage } from '../../contexts/TextLanguageContext';
import { Dialog } from '../common/Dialog';
import type { IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

interface TypedConfirmationDialogProps {
  icon: IconName;
  title: string;
  message: string;
  /** What the user must type. Letter case and accents are ignored. */
  word: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function TypedConfirmationDialog({
  word,
  ...dialog
}: TypedConfirmationDialogProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useTextLanguage();
  const [text, setText] = useState('');
  const isMatch = text.trim().localeCompare(word, language, { sensitivity: 'base' }) === 0;
  const instruction = t('typedConfirmation.instruction', { word });

  return (
    <Dialog {...dialog} isDestructive isConfirmDisabled={!isMatch}>
      <Text variant="label" isCentered>
        {instruction}
      </Text>
      <TextField
        label={instruction}
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
    </Dialog>
  );
}
