import type { ReactNode } from 'react';

import { ErrorState } from '../components/common/ErrorState';
import { LoadingPlaceholder } from '../components/common/LoadingPlaceholder';
import { Screen } from '../components/common/Screen';
import { EmptyJournal } from '../components/journal/EmptyJournal';
import { EntryList } from '../components/journal/EntryList';
import { JournalHeader } from '../components/journal/JournalHeader';
import { SearchBarButton } from '../components/journal/SearchBarButton';
import { TagFilter } from '../components/journal/TagFilter';
import { LockGate } from '../components/privacy/LockGate';
import { useProgress } from '../hooks/useProgress';
import { useGetHasWritingQuery } from '../store/api/entries';
import { useListTagsQuery } from '../store/api/tags';
import { useAppSelector } from '../store/hooks';
import { selectIsLocked } from '../store/slices/lock';
import type { TabScreenProps } from '../types/navigation';

function JournalContent({ route, navigation }: TabScreenProps<'Journal'>): ReactNode {
  const { displayedStep } = useProgress();
  const writingQuery = useGetHasWritingQuery();
  const tagsQuery = useListTagsQuery();
  const failedQuery = [writingQuery, tagsQuery].find((query) => query.isError);
  // The tag in the params can have been deleted or merged since it was chosen.
  const tagId = tagsQuery.data?.find(({ id }) => id === route.params?.tagId)?.id;
  const selectTag = (id?: string): void => navigation.setParams({ tagId: id });

  function writeEntry(): void {
    // A filter would hide the new entry.
    selectTag(undefined);
    navigation.navigate('Editor', { step: displayedStep ?? undefined });
  }

  if (failedQuery) return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
  if (writingQuery.data === undefined || !tagsQuery.data) return <LoadingPlaceholder />;
  if (!writingQuery.data) return <EmptyJournal onWrite={writeEntry} />;

  return (
    <>
      <SearchBarButton />
      <TagFilter tags={tagsQuery.data} selectedTagId={tagId} onSelect={selectTag} />
      <EntryList key={tagId} tagId={tagId} onWrite={writeEntry} />
    </>
  );
}

export function JournalScreen(props: TabScreenProps<'Journal'>): ReactNode {
  const isLocked = useAppSelector(selectIsLocked);

  return (
    <Screen>
      <JournalHeader isLocked={isLocked} />
      <LockGate>
        <JournalContent {...props} />
      </LockGate>
    </Screen>
  );
}
