import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportFormat } from '../../types/export';
import type { IconName } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { RadioRow } from '../common/RadioRow';
import { Section } from '../common/Section';

import { Footnote } from './Footnote';

const FORMAT_OPTIONS: { format: ExportFormat; icon: IconName }[] = [
  { format: 'pdf', icon: 'document-outline' },
  { format: 'text', icon: 'document-text-outline' },
  { format: 'book', icon: 'book-outline' },
];

/** More entries than this make too many pages to bind as one volume. */
const MAX_VOLUME_ENTRY_COUNT = 1000;

interface ExportFormatSectionProps {
  selectedFormat: ExportFormat;
  entryCount: number;
  onSelect: (format: ExportFormat) => void;
}

export function ExportFormatSection({
  selectedFormat,
  entryCount,
  onSelect,
}: ExportFormatSectionProps): ReactNode {
  const { t } = useTranslation();
  const suggestsVolumes = selectedFormat !== 'text' && entryCount > MAX_VOLUME_ENTRY_COUNT;

  return (
    <Section title={t('export.formatSection')}>
      <ListGroup role="radiogroup">
        {FORMAT_OPTIONS.map(({ format, icon }) => (
          <RadioRow
            key={format}
            icon={icon}
            title={t(`export.formats.${format}.title`)}
            subtitle={t(`export.formats.${format}.description`)}
            isSelected={format === selectedFormat}
            onSelect={() => onSelect(format)}
          />
        ))}
      </ListGroup>
      <Footnote text={t('export.notEncrypted')} />
      {suggestsVolumes && <Footnote text={t('export.volumeHint')} />}
    </Section>
  );
}
