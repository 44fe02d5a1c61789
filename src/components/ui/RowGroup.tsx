import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { Divider, FlushCard } from './Card';

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <FlushCard>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </FlushCard>
  );
}
