import type { ReactNode } from 'react';

import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  onPress(): unknown;
  isHidden?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose(): void;
}

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {actions.map(
          ({ onPress, isHidden, ...rowProps }) =>
            !isHidden && (
              <ListRow
                key={rowProps.title}
                trailing={null}
                onPress={() => {
                  onClose();
                  onPress();
                }}
                {...rowProps}
              />
            ),
        )}
      </ListGroup>
    </Sheet>
  );
}
