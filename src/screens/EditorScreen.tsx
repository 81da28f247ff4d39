import type { ReactNode } from 'react';

import { ErrorState } from '../components/common/ErrorState';
import { LoadingPlaceholder } from '../components/common/LoadingPlaceholder';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { EntryEditor } from '../components/editor/EntryEditor';
import { LockGate } from '../components/privacy/LockGate';
import { useInitialDraft } from '../hooks/useInitialDraft';
import type { RootScreenProps, RootStackParamList } from '../types/navigation';

function EntryLoader(params: RootStackParamList['Editor']): ReactNode {
  const { draft, error, refetch } = useInitialDraft(params);
  if (draft) return <EntryEditor initialDraft={draft} />;

  return (
    <>
      <ScreenHeader />
      <LockGate>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingPlaceholder rowHeight={24} />
        )}
      </LockGate>
    </>
  );
}

export function EditorScreen({ route: { params } }: RootScreenProps<'Editor'>): ReactNode {
  return (
    <Screen color="surface">
      {/* Navigating here with other params saves the open draft and starts another. */}
      <EntryLoader key={JSON.stringify(params)} {...params} />
    </Screen>
  );
}
