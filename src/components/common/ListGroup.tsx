import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme';

import { Card, type CardProps } from './Card';
import { Divider } from './Divider';
import { ICON_ROW_TEXT_INSET } from './RowContent';

interface ListGroupProps extends CardProps {
  /** Set to `false` when the rows have no icon tiles, so that dividers start at their text. */
  hasIcons?: boolean;
}

/** A card with a divider between its direct children. */
export function ListGroup({ hasIcons = true, children, ...props }: ListGroupProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const inset = hasIcons && !hasLargeText ? ICON_ROW_TEXT_INSET : spacing.lg;

  return (
    <Card {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={inset} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
