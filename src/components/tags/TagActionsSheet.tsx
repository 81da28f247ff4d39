import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { isSameTagName } from '../../domain/tagName';
import { useSheet } from '../../hooks/useSheet';
import {
  useDeleteTagMutation,
  useMergeTagsMutation,
  useRenameTagMutation,
} from '../../store/api/tags';
import type { TagSummary } from '../../types/journal';
import { Dialog } from '../common/Dialog';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

import { MergeTargetList } from './MergeTargetList';
import { RenameTagForm } from './RenameTagForm';

interface TagActionsSheetProps {
  tag: TagSummary;
  otherTags: TagSummary[];
  onClose: () => void;
}

export function TagActionsSheet({ tag, otherTags, onClose }: TagActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const sheet = useSheet(onClose);
  const [renameTag] = useRenameTagMutation();
  const [mergeTags] = useMergeTagsMutation();
  const [deleteTag] = useDeleteTagMutation();
  const [pageName, setPageName] = useState<'menu' | 'rename' | 'merge'>('menu');
  const [mergeTarget, setMergeTarget] = useState<TagSummary | null>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function submitName(name: string): void {
    const conflictingTag = otherTags.find((otherTag) => isSameTagName(otherTag.name, name));
    if (conflictingTag) setMergeTarget(conflictingTag);
    else renameTag({ id: tag.id, name }).unwrap().then(sheet.dismiss, showError);
  }

  function confirmMerge(targetId: string): void {
    setMergeTarget(null);
    mergeTags({ sourceId: tag.id, targetId }).unwrap().then(sheet.dismiss, showError);
  }

  function confirmDeletion(): void {
    setIsConfirmingDeletion(false);
    deleteTag(tag.id).unwrap().then(sheet.dismiss, showError);
  }

  return (
    <Sheet controller={sheet} title={tag.name}>
      {pageName === 'menu' && (
        <ListGroup isNested>
          <ListRow
            icon="text-outline"
            title={t('tags.rename')}
            onPress={() => setPageName('rename')}
          />
          {otherTags.length > 0 && (
            <ListRow
              icon="git-merge-outline"
              title={t('tags.merge')}
              onPress={() => setPageName('merge')}
            />
          )}
          <ListRow
            icon="trash-outline"
            title={t('tags.delete')}
            subtitle={t('tags.deleteDescription')}
            isDestructive
            accessory={null}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </ListGroup>
      )}
      {pageName === 'rename' && <RenameTagForm initialName={tag.name} onSubmit={submitName} />}
      {pageName === 'merge' && <MergeTargetList tags={otherTags} onSelect={setMergeTarget} />}
      {mergeTarget && (
        <Dialog
          icon="git-merge-outline"
          title={t('tags.mergeTitle')}
          message={t('tags.mergeMessage', { name: tag.name, targetName: mergeTarget.name })}
          confirmLabel={t('tags.mergeConfirm')}
          onConfirm={() => confirmMerge(mergeTarget.id)}
          onCancel={() => setMergeTarget(null)}
        />
      )}
      {isConfirmingDeletion && (
        <Dialog
          icon="trash-outline"
          title={t('tags.deleteTitle', { name: tag.name })}
          message={t('tags.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Sheet>
  );
}
