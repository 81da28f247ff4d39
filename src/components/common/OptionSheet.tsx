import type { ReactNode } from 'react';

import type { UiLanguage } from '../../constants/languages';
import { useSheet } from '../../hooks/useSheet';

import { ListGroup } from './ListGroup';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

export interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; language?: UiLanguage }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Leaves the sheet open after a choice, so that `children` can preview it. */
  staysOpen?: boolean;
  /** Drawn above the options. */
  children?: ReactNode;
}

/** A sheet for a single choice. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
  staysOpen,
  children,
}: OptionSheetProps<Value>): ReactNode {
  const sheet = useSheet(onClose);

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    if (!staysOpen) sheet.dismiss();
  }

  return (
    <Sheet controller={sheet} title={title}>
      {children}
      <ListGroup isNested hasIcons={false} role="radiogroup">
        {options.map((option) => (
          <RadioRow
            key={option.value}
            title={option.label}
            titleLanguage={option.language}
            isEmphasized={option.value === value}
            isSelected={option.value === value}
            onSelect={() => selectValue(option.value)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
