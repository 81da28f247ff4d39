import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGetHasWritingQuery } from '../../store/api/entries';
import { sizes } from '../../theme';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { SettingsButton } from '../common/SettingsButton';

import { JournalMenuButton } from './JournalMenuButton';

interface JournalHeaderProps {
  isLocked: boolean;
}

export function JournalHeader({ isLocked }: JournalHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentData: hasWriting = false } = useGetHasWritingQuery(undefined, { skip: isLocked });

  return (
    <ScreenHeader
      title={t('tabs.Journal')}
      minSideWidth={sizes.touchTarget * 2}
      start={
        hasWriting && (
          <>
            <IconButton
              icon="pricetags-outline"
              label={t('tags.title')}
              onPress={() => navigation.navigate('Tags')}
            />
            <IconButton
              icon="share-outline"
              label={t('export.title')}
              onPress={() => navigation.navigate('Export')}
            />
          </>
        )
      }
      end={
        <>
          {!isLocked && <JournalMenuButton />}
          <SettingsButton />
        </>
      }
    />
  );
}
