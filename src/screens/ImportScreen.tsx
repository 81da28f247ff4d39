import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/common/Banner';
import { EmptyState } from '../components/common/EmptyState';
import { IconDisc } from '../components/common/IconDisc';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { LockGate } from '../components/privacy/LockGate';
import { ImportFooter } from '../components/transfer/ImportFooter';
import { ImportInstructions } from '../components/transfer/ImportInstructions';
import { ImportPreview } from '../components/transfer/ImportPreview';
import { useDayOneImport } from '../hooks/useDayOneImport';
import type { RootScreenProps } from '../types/navigation';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  // Above the gate: on Android, a minute in the file picker locks the journal.
  const dayOneImport = useDayOneImport();
  const { state, errorCode } = dayOneImport;

  return (
    <Screen>
      <ScreenHeader title={t('import.title')} />
      <LockGate>
        {state.phase === 'done' ? (
          <EmptyState
            illustration={<IconDisc icon="checkmark" />}
            title={t('import.doneTitle', { count: state.addedCount })}
            message={t('import.doneMessage')}
            action={{
              label: t('import.openJournal'),
              icon: 'book-outline',
              onPress: () => navigation.popTo('Tabs', { screen: 'Journal' }),
            }}
          />
        ) : (
          <>
            {/* A new key scrolls back to the top, where an error appears. */}
            <ScrollContent key={`${state.phase}:${errorCode}`} hasFooter>
              {errorCode && (
                <Banner
                  tone="error"
                  icon="alert-circle-outline"
                  title={t('import.failedTitle')}
                  message={t(`errors.${errorCode}`)}
                />
              )}
              {state.phase === 'preview' ? (
                <ImportPreview summary={state.summary} />
              ) : (
                <ImportInstructions />
              )}
            </ScrollContent>
            <ImportFooter controller={dayOneImport} />
          </>
        )}
      </LockGate>
    </Screen>
  );
}
