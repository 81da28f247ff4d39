import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  onPress: () => void;
}

export function ListRow({ onPress, ...content }: ListRowProps): ReactNode {
  const label = [content.title, content.value, content.subtitle].filter(Boolean).join(', ');

  return (
    <Touchable label={label} onPress={() => onPress()}>
      <RowContent
        accessory={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        {...content}
      />
    </Touchable>
  );
}
