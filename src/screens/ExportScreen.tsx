import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { LockGate } from '../components/privacy/LockGate';
import { ExportForm } from '../components/transfer/ExportForm';
import type { ExportChoices } from '../types/export';

const INITIAL_CHOICES: ExportChoices = {
  format: 'pdf',
  scopeKind: 'all',
  dateRange: null,
  tagId: null,
  includesNotes: true,
};

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  // Above the gate, so that the choices outlast a lock.
  const [choices, setChoices] = useState(INITIAL_CHOICES);

  return (
    <Screen>
      <ScreenHeader title={t('export.title')} />
      <LockGate>
        <ExportForm
          choices={choices}
          onChange={(changes) => setChoices({ ...choices, ...changes })}
        />
      </LockGate>
    </Screen>
  );
}
