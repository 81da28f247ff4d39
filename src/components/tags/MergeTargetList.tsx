import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestTags } from '../../domain/tagName';
import type { TagSummary } from '../../types/journal';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { Section } from '../common/Section';

interface MergeTargetListProps {
  tags: TagSummary[];
  onSelect: (tag: TagSummary) => void;
}

export function MergeTargetList({ tags, onSelect }: MergeTargetListProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const suggestions = suggestTags(tags, query);

  return (
    <>
      <Section title={t('tags.merge')}>
        <SearchField
          label={t('tags.find')}
          value={query}
          errorMessage={suggestions.length === 0 ? t('tags.noMatch') : undefined}
          onChangeText={setQuery}
        />
      </Section>
      {suggestions.length > 0 && (
        <ListGroup isNested hasIcons={false}>
          {suggestions.map((tag) => (
            <ListRow
              key={tag.id}
              title={tag.name}
              value={t('units.entries', { count: tag.entryCount })}
              onPress={() => onSelect(tag)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
