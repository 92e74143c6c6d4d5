import { ItemList } from './ItemList';

export function PackingList({ items }: { items: string[] }) {
  return <ItemList title="What to bring" items={items} icon="check-circle" tone="camp" />;
}
