import type { ReactNode } from 'react';
import { ChoiceRow } from './row';
import { SearchedList, type SearchedListProps } from './searched-list';
import { Sheet } from './sheet';

export interface PickerProps<Item> {
  chosenId?: string | null;
  onChoose: (item: Item) => void;
  onClose: () => void;
}

interface Props<Item> extends PickerProps<Item>, Omit<SearchedListProps<Item>, 'draw'> {
  title: string;
  /** Rendered above the search field. */
  header?: ReactNode;
  describeItem: (item: Item) => { title: string; detail: string };
}

/** A sheet that selects one item of a searchable list. */
export function PickerSheet<Item extends { id: string }>({
  title,
  header,
  describeItem,
  chosenId,
  onChoose,
  onClose,
  ...listProps
}: Props<Item>) {
  return (
    <Sheet tall title={title} onClose={onClose}>
      {header}
      <SearchedList
        {...listProps}
        draw={(item) => (
          <ChoiceRow
            {...describeItem(item)}
            chosen={item.id === chosenId}
            onPress={() => {
              onClose();
              onChoose(item);
            }}
          />
        )}
      />
    </Sheet>
  );
}
