import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { moveEndDate, moveStartDate } from '../../domain/exportScope';
import { parseLocalDate, toLocalDate } from '../../domain/localDate';
import type { ExportChoices, ExportScope } from '../../types/export';
import type { TagSummary } from '../../types/journal';
import { DateTimeRow } from '../common/DateTimeRow';
import { ListGroup } from '../common/ListGroup';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';

import { ExportTagChips } from './ExportTagChips';
import { Footnote } from './Footnote';

const SCOPE_KINDS: ExportScope['kind'][] = ['all', 'dateRange', 'tag'];

interface ExportScopeSectionProps {
  choices: ExportChoices;
  /** `undefined` when there is no tag to choose. */
  scope: ExportScope | undefined;
  tags: TagSummary[];
  onChange: (changes: Partial<ExportChoices>) => void;
}

export function ExportScopeSection({
  choices,
  scope,
  tags,
  onChange,
}: ExportScopeSectionProps): ReactNode {
  const { t } = useTranslation();
  const notesRow = (
    <SwitchRow
      title={t('export.includeNotes')}
      isOn={choices.includesNotes}
      onChange={(includesNotes) => onChange({ includesNotes })}
    />
  );

  return (
    <Section title={t('export.scopeSection')}>
      <SegmentedControl
        options={SCOPE_KINDS.map((kind) => ({ value: kind, label: t(`export.scopes.${kind}`) }))}
        value={choices.scopeKind}
        onChange={(scopeKind) => onChange({ scopeKind })}
      />
      {scope?.kind === 'all' && <ListGroup>{notesRow}</ListGroup>}
      {scope?.kind === 'dateRange' && (
        <ListGroup hasIcons={false}>
          <DateTimeRow
            title={t('export.startDate')}
            mode="date"
            value={parseLocalDate(scope.startDate)}
            onChange={(date) => onChange({ dateRange: moveStartDate(scope, toLocalDate(date)) })}
          />
          <DateTimeRow
            title={t('export.endDate')}
            mode="date"
            value={parseLocalDate(scope.endDate)}
            onChange={(date) => onChange({ dateRange: moveEndDate(scope, toLocalDate(date)) })}
          />
          {notesRow}
        </ListGroup>
      )}
      {scope?.kind === 'tag' && (
        <ExportTagChips
          tags={tags}
          selectedTagId={scope.tagId}
          onSelect={(tagId) => onChange({ tagId })}
        />
      )}
      {!scope && <Footnote text={t('export.noTags')} />}
    </Section>
  );
}
