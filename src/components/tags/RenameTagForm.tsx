import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isValidTagName } from '../../domain/tagName';
import { Button } from '../common/Button';
import { Section } from '../common/Section';

import { TagNameField } from './TagNameField';

interface RenameTagFormProps {
  initialName: string;
  onSubmit: (name: string) => void;
}

export function RenameTagForm({ initialName, onSubmit }: RenameTagFormProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const isValid = isValidTagName(name);

  function submitName(): void {
    if (isValid) onSubmit(name);
  }

  return (
    <>
      <Section title={t('tags.rename')}>
        <TagNameField
          label={t('tags.name')}
          value={name}
          autoFocus
          onChangeText={setName}
          onSubmit={submitName}
        />
      </Section>
      <Button label={t('common.save')} isDisabled={!isValid} onPress={submitName} />
    </>
  );
}
