import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getLinkedStep } from '../../domain/course';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearchResults } from '../../hooks/useSearchResults';
import { spacing } from '../../theme';
import type { SearchResult } from '../../usecases/searchJournal';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { IconDisc } from '../common/IconDisc';
import { ListGroup } from '../common/ListGroup';

import { MatchedTags } from './MatchedTags';
import { SearchLoading } from './SearchLoading';
import { SearchResultRow } from './SearchResultRow';
import { SearchSection } from './SearchSection';

interface SearchResultsProps {
  query: string;
}

export function SearchResults({ query }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const tags = useSearchResults('tag', query);
  const entries = useSearchResults('entry', query);
  const notes = useSearchResults('note', query);
  const lists = [tags, entries, notes];

  function openEntry({ id }: SearchResult): void {
    navigation.navigate('Editor', { entryId: id });
  }

  function openNote(note: SearchResult): void {
    const step = getLinkedStep(note);
    if (step) navigation.navigate('Reader', { step, language: note.language ?? undefined });
  }

  const error = lists.find((list) => list.error)?.error;
  if (error) {
    return <ErrorState error={error} onRetry={() => lists.forEach((list) => list.refetch())} />;
  }
  if (lists.every((list) => list.results.length === 0)) {
    if (lists.some((list) => list.isFetching)) return <SearchLoading />;
    return (
      <EmptyState
        illustration={<IconDisc icon="search-outline" />}
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <SearchSection title={t('search.tags')} list={tags}>
        <MatchedTags tagIds={tags.results.map(({ id }) => id)} />
      </SearchSection>
      {[
        { title: t('search.entries'), list: entries, onPress: openEntry },
        { title: t('search.notes'), list: notes, onPress: openNote },
      ].map(({ title, list, onPress }) => (
        <SearchSection key={title} title={title} list={list}>
          <ListGroup hasIcons={false}>
            {list.results.map((result) => (
              <SearchResultRow key={result.id} result={result} onPress={onPress} />
            ))}
          </ListGroup>
        </SearchSection>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
