import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_ENTRY_LENGTH, MAX_TAG_LENGTH } from '../../constants/limits';
import { useFormatters } from '../../hooks/useFormatters';
import type { ImportSummary, SkipReason } from '../../types/import';
import type { IconName } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Introduction } from '../common/Introduction';
import { ListGroup } from '../common/ListGroup';
import { RowContent } from '../common/RowContent';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

import { Footnote } from './Footnote';

const SKIPPED_ROWS: { reason: SkipReason; icon: IconName }[] = [
  { reason: 'duplicate', icon: 'copy-outline' },
  { reason: 'attachment', icon: 'image-outline' },
  { reason: 'empty', icon: 'document-outline' },
  { reason: 'tooLong', icon: 'documents-outline' },
  { reason: 'invalid', icon: 'alert-circle-outline' },
];

interface ImportPreviewProps {
  summary: ImportSummary;
}

export function ImportPreview({ summary }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { entryCount, tagCount, hasShortenedTags, period, skippedCounts } = summary;
  const skippedRows = SKIPPED_ROWS.filter(({ reason }) => skippedCounts[reason] > 0);
  const message = period
    ? t('import.previewMessage', {
        firstDate: formatDate(period.firstDate, 'medium'),
        lastDate: formatDate(period.lastDate, 'medium'),
      })
    : t('import.nothingNewMessage');

  function renderCountRow(icon: IconName, title: string, count: number): ReactNode {
    const countText = formatNumber(count);
    return (
      <View key={title} accessible role="group" aria-label={`${title}, ${countText}`}>
        <RowContent
          icon={icon}
          title={title}
          accessory={<Text variant="label">{countText}</Text>}
        />
      </View>
    );
  }

  return (
    <>
      <Introduction
        illustration={<IconDisc icon="document-text-outline" />}
        title={t(period ? 'import.previewTitle' : 'import.nothingNewTitle')}
        message={message}
      />
      {entryCount > 0 && (
        <Section title={t('import.addedSection')}>
          <ListGroup>
            {renderCountRow('book-outline', t('import.entries'), entryCount)}
            {tagCount > 0 && renderCountRow('pricetag-outline', t('import.tags'), tagCount)}
          </ListGroup>
          {hasShortenedTags && (
            <Footnote text={t('import.shortenedTags', { limit: MAX_TAG_LENGTH })} />
          )}
        </Section>
      )}
      {skippedRows.length > 0 && (
        <Section title={t('import.skippedSection')}>
          <ListGroup>
            {skippedRows.map(({ reason, icon }) => {
              const title = t(`import.skipped.${reason}`, { limit: MAX_ENTRY_LENGTH });
              return renderCountRow(icon, title, skippedCounts[reason]);
            })}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
