import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { sizes, spacing } from '../../theme';

import { Card, type CardProps } from './Card';
import { Divider } from './Divider';

interface ListGroupProps extends CardProps {
  /** Set to `false` when the rows have no icon tiles, so that dividers start at their text. */
  hasIcons?: boolean;
}

/** A card with a divider between its direct children. */
export function ListGroup({ hasIcons = true, children, ...props }: ListGroupProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const inset = hasIcons && !hasLargeText ? sizes.iconTile + spacing.md * 2 : spacing.lg;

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
