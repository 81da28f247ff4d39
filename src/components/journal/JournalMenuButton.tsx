import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheet } from '../../hooks/useSheet';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface JournalMenuSheetProps {
  onClose: () => void;
}

function JournalMenuSheet({ onClose }: JournalMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useSheet(onClose);

  function openRoute(routeName: 'Highlights' | 'RecentlyDeleted'): void {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet controller={sheet} title={t('tabs.Journal')}>
      <ListGroup isNested>
        <ListRow
          icon="bookmark-outline"
          title={t('highlights.title')}
          onPress={() => openRoute('Highlights')}
        />
        <ListRow
          icon="trash-outline"
          title={t('recentlyDeleted.title')}
          onPress={() => openRoute('RecentlyDeleted')}
        />
      </ListGroup>
    </Sheet>
  );
}

export function JournalMenuButton(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal-circle-outline"
        label={t('journal.more')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <JournalMenuSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
