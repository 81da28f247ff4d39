import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { LockGate } from '../components/privacy/LockGate';
import { ExportForm } from '../components/transfer/ExportForm';
import { usePurgeExportsMutation } from '../store/api/exports';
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
  const [purgeExports] = usePurgeExportsMutation();

  // iOS can report a share as finished while its sheet is still open, so the file stays until the
  // screen closes. On Android the receiving app may read it even later.
  useEffect(() => {
    if (Platform.OS === 'ios') return () => void purgeExports();
  }, [purgeExports]);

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
