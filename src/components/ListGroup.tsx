import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';
import { Section, type SectionProps } from './Section';

/** A section whose children are the rows of one card, with a divider between them. */
export function ListGroup({ children, ...sectionProps }: SectionProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Section {...sectionProps}>
      <Card isFlush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
