import { useState, type ReactNode } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';

interface OptionRowProps<Value> extends Omit<OptionSheetProps<Value>, 'onClose'> {
  icon: IconName;
}

/** A row that shows the chosen option, and opens an `OptionSheet`. */
export function OptionRow<Value extends string | number>({
  icon,
  ...props
}: OptionRowProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chosenOption = props.options.find((option) => option.value === props.value);

  return (
    <>
      <ListRow
        icon={icon}
        title={props.title}
        value={chosenOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
