import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportSelection } from '../../hooks/useExportSelection';
import { formatExportCount } from '../../i18n/exportLabels';
import type { ExportChoices } from '../../types/export';
import { ErrorState } from '../common/ErrorState';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { ScrollContent } from '../common/ScrollContent';

import { ExportFooter } from './ExportFooter';
import { ExportFormatSection } from './ExportFormatSection';
import { ExportScopeSection } from './ExportScopeSection';

interface ExportFormProps {
  choices: ExportChoices;
  onChange: (changes: Partial<ExportChoices>) => void;
}

export function ExportForm({ choices, onChange }: ExportFormProps): ReactNode {
  const { t } = useTranslation();
  const { isLoading, error, refetch, tags, selection, summary } = useExportSelection(choices);

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (isLoading) return <LoadingPlaceholder />;

  const scope = selection?.scope;
  const tag = scope?.kind === 'tag' ? tags.find(({ id }) => id === scope.tagId) : undefined;
  const isEmpty = summary.entryCount + summary.noteCount === 0;
  return (
    <>
      <ScrollContent hasFooter>
        <ExportScopeSection choices={choices} scope={scope} tags={tags} onChange={onChange} />
        <ExportFormatSection
          selectedFormat={choices.format}
          entryCount={summary.entryCount}
          onSelect={(format) => onChange({ format })}
        />
      </ScrollContent>
      <ExportFooter
        format={choices.format}
        selection={isEmpty ? null : selection}
        countLabel={formatExportCount(t, summary, choices.format, tag?.name)}
      />
    </>
  );
}
