import { Fragment, type ReactElement } from 'react';
import { Rule } from './Panel';

/** Rows in a panel, with a line between each two. */
export function RuledList({ children }: { children: ReactElement[] }): ReactElement[] {
  return children.map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Rule />}
      {row}
    </Fragment>
  ));
}
