import type { ReactNode } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import type { SearchResultList } from '../../hooks/useSearchResults';
import { Section } from '../common/Section';
import { ShowMoreButton } from '../common/ShowMoreButton';

interface SearchSectionProps {
  title: string;
  list: SearchResultList;
  children: ReactNode;
}

/** Each kind of result pages on its own, so that a long list never buries the one after it. */
export function SearchSection({ title, list, children }: SearchSectionProps): ReactNode {
  const { formatNumber } = useFormatters();
  const { results, hasNextPage, fetchNextPage } = list;
  if (results.length === 0) return null;

  return (
    <Section title={`${title} · ${formatNumber(results.length)}${hasNextPage ? '+' : ''}`}>
      {children}
      {hasNextPage && <ShowMoreButton onPress={fetchNextPage} />}
    </Section>
  );
}
