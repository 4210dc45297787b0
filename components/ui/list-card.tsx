import { Fragment, type ReactElement } from "react";

import { Card } from "./card";
import { Divider } from "./divider";

type ListCardProps = { children: ReactElement[] };

/** A card with a divider between its children, each of which must have a key. */
export function ListCard({ children }: ListCardProps): ReactElement {
  return (
    <Card>
      {children.map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
