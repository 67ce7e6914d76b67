import { type ComponentType, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { removeItemAt, setItemAt } from '@/utils/arrays';

export interface ItemSheetProps<Item> {
  /** Undefined for a new item. */
  item: Item | undefined;
  items: Item[];
  onSave: (item: Item) => void;
  onRemove: () => void;
  onClose: () => void;
}

interface EditableListProps<Item> {
  items: Item[];
  maxCount: number;
  addLabel: string;
  getRowProps: (item: Item) => ListRowProps;
  ItemSheet: ComponentType<ItemSheetProps<Item>>;
  onChange: (items: Item[]) => void;
}

/** Rows that are added, edited and removed in a sheet. */
export function EditableList<Item>({
  items,
  maxCount,
  addLabel,
  getRowProps,
  ItemSheet,
  onChange,
}: EditableListProps<Item>): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function applyChange(nextItems: Item[]): void {
    onChange(nextItems);
    setEditedIndex(null);
  }

  return (
    <Column gap="md">
      {items.length > 0 && (
        <View>
          {items.map((item, index) => (
            <ListRow key={index} {...getRowProps(item)} onPress={() => setEditedIndex(index)} />
          ))}
        </View>
      )}
      {items.length < maxCount && (
        <Button
          variant="secondary"
          isCompact
          icon="add"
          label={addLabel}
          onPress={() => setEditedIndex(items.length)}
        />
      )}
      {editedIndex !== null && (
        <ItemSheet
          item={items[editedIndex]}
          items={items}
          onSave={(item) => applyChange(setItemAt(items, editedIndex, item))}
          onRemove={() => applyChange(removeItemAt(items, editedIndex))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Column>
  );
}
