import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayOneImport } from '../../hooks/useDayOneImport';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';

import { TaskProgress } from './TaskProgress';

interface ImportFooterProps {
  controller: DayOneImport;
}

export function ImportFooter({ controller }: ImportFooterProps): ReactNode {
  const { t } = useTranslation();
  const { state, progressRatio, chooseFile, confirmImport, cancelTask } = controller;
  const isPreview = state.phase === 'preview';
  const entryCount = isPreview ? state.summary.entryCount : 0;

  if (progressRatio !== null) {
    const label = t(isPreview ? 'import.addingProgress' : 'import.readingProgress');
    return <TaskProgress label={label} ratio={progressRatio} onCancel={cancelTask} />;
  }
  return (
    <Footer isBar>
      {entryCount > 0 && (
        <Button label={t('import.confirm', { count: entryCount })} onPress={confirmImport} />
      )}
      <Button
        label={t(isPreview ? 'import.chooseAnotherFile' : 'import.chooseFile')}
        variant={entryCount > 0 ? 'text' : 'filled'}
        onPress={chooseFile}
      />
    </Footer>
  );
}
