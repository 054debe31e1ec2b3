import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

type OptionContent = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'>;

interface OptionRowProps extends OptionContent {
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<RadioIcon isSelected={isSelected} />}
      {...rowProps}
    />
  );
}

export function RadioIcon({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="check-circle" color="primary" size={24} />
  ) : (
    <Icon name="circle-outline" color="borderStrong" size={24} />
  );
}

interface OptionSheetProps<Value> {
  title: string;
  options: (OptionContent & { value: Value })[];
  selectedValue: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

/** A sheet for choosing one of a few values. It closes on selection. */
export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {options.map(({ value, ...content }) => (
          <OptionRow
            key={value}
            isSelected={value === selectedValue}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
            {...content}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
