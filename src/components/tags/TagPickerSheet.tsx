import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  cleanTagName,
  includesTagName,
  isSameTagName,
  isValidTagName,
  suggestTags,
} from '../../domain/tagName';
import { useSheet } from '../../hooks/useSheet';
import { useListTagsQuery } from '../../store/api/tags';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ErrorBanner } from '../common/ErrorBanner';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

import { TagNameField } from './TagNameField';

interface TagPickerSheetProps {
  selectedNames: string[];
  onChange: (names: string[]) => void;
  onClose: () => void;
}

/** Chooses names only. A new tag is created when its entry is saved. */
export function TagPickerSheet({
  selectedNames,
  onChange,
  onClose,
}: TagPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  // An autosave can have created tags without invalidating the cached list.
  const tagsQuery = useListTagsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [input, setInput] = useState('');
  const tags = tagsQuery.data ?? [];
  const existingTag = tags.find((tag) => isSameTagName(tag.name, input));
  const typedName = existingTag?.name ?? cleanTagName(input);
  const canAddTypedName = isValidTagName(typedName) && !includesTagName(selectedNames, typedName);
  const canCreateTag = canAddTypedName && !existingTag;
  const unselectedTags = tags.filter((tag) => !includesTagName(selectedNames, tag.name));
  const suggestions = suggestTags(unselectedTags, input);
  const addIcon = <Icon name="add" size={22} color="primary" />;

  function addName(name: string): void {
    onChange([...selectedNames, name]);
    setInput('');
  }

  function confirmSelection(): void {
    if (typedName !== '' && !isValidTagName(typedName)) return;
    if (canAddTypedName) addName(typedName);
    sheet.dismiss();
  }

  return (
    <Sheet
      controller={sheet}
      title={t('tags.title')}
      headerAction={<Button label={t('common.done')} variant="text" onPress={confirmSelection} />}
    >
      <TagNameField
        label={t('tags.findOrCreate')}
        value={input}
        autoFocus
        onChangeText={setInput}
        onSubmit={canAddTypedName ? () => addName(typedName) : confirmSelection}
      />
      {selectedNames.length > 0 && (
        <View style={styles.chips}>
          {selectedNames.map((name) => (
            <Chip
              key={name}
              text={name}
              label={t('tags.remove', { name })}
              variant="filled"
              endIcon="close"
              onPress={() => onChange(selectedNames.filter((selected) => selected !== name))}
            />
          ))}
        </View>
      )}
      {tagsQuery.isError && <ErrorBanner onRetry={tagsQuery.refetch} />}
      {(suggestions.length > 0 || canCreateTag) && (
        <ListGroup isNested hasIcons={false}>
          {suggestions.map((tag) => (
            <ListRow
              key={tag.id}
              title={tag.name}
              value={t('units.entries', { count: tag.entryCount })}
              accessory={addIcon}
              onPress={() => addName(tag.name)}
            />
          ))}
          {canCreateTag && (
            <ListRow
              title={t('tags.create', { name: typedName })}
              isEmphasized
              accessory={addIcon}
              onPress={() => addName(typedName)}
            />
          )}
        </ListGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
