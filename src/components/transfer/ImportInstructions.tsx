import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '../common/IconDisc';
import { Introduction } from '../common/Introduction';
import { ListGroup } from '../common/ListGroup';
import { RowContent } from '../common/RowContent';
import { Section } from '../common/Section';

import { Footnote } from './Footnote';

export function ImportInstructions(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Introduction
        illustration={<IconDisc icon="download-outline" />}
        title={t('import.introTitle')}
        message={t('import.introMessage')}
      />
      <Section title={t('import.instructionsSection')}>
        <ListGroup>
          <RowContent icon="share-outline" title={t('import.instructions.export')} />
          <RowContent icon="folder-outline" title={t('import.instructions.choose')} />
          <RowContent icon="eye-outline" title={t('import.instructions.review')} />
        </ListGroup>
        <Footnote text={t('import.attachmentsNote')} />
      </Section>
    </>
  );
}
