import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import licences from '../../assets/licences.json';
import { LanguageScope } from '../components/common/LanguageScope';
import { ListGroup } from '../components/common/ListGroup';
import { RowContent } from '../components/common/RowContent';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';

/** Lets a line break after a package's scope. */
const ZERO_WIDTH_SPACE = '\u200B';

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('about.licences')} />
      <ScrollContent>
        <LanguageScope language="en">
          <ListGroup hasIcons={false}>
            {licences.map(({ name, licence, copyright }) => (
              <RowContent
                key={name}
                title={name.replace('/', `/${ZERO_WIDTH_SPACE}`)}
                subtitle={copyright ? `${licence} · ${copyright}` : licence}
              />
            ))}
          </ListGroup>
        </LanguageScope>
      </ScrollContent>
    </Screen>
  );
}
