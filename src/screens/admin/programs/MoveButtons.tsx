import { IconButton } from '../../../components/IconButton';

interface MoveButtonsProps<Item> {
  /** What the item is called, for screen readers. */
  name: string;
  items: Item[];
  index: number;
  isDisabled?: boolean;
  onReorder(items: Item[]): void;
}

function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}

/** Moves the item at `index` up or down by one. */
export function MoveButtons<Item>({
  name,
  items,
  index,
  isDisabled,
  onReorder,
}: MoveButtonsProps<Item>) {
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        isDisabled={isDisabled || index === 0}
        onPress={() => onReorder(moveItem(items, index, index - 1))}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        isDisabled={isDisabled || index === items.length - 1}
        onPress={() => onReorder(moveItem(items, index, index + 1))}
      />
    </>
  );
}
