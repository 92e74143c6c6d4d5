import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import type { ScreenProps } from '../../../navigation/types';
import { useChildrenQuery } from '../../../services/api/progress';
import { ChildCard } from './ChildCard';

export function ChildrenScreen({ navigation }: ScreenProps<'Children'>) {
  const query = useChildrenQuery();
  const addChild = () => navigation.navigate('ChildForm');

  return (
    <ListScreen
      eyebrow="Levels and progress"
      title="Children"
      actions={<IconButton icon="plus" label="Add a child" onPress={addChild} />}
      query={query}
      items={query.data}
      layout="cards"
      getKey={(child) => child.id}
      renderItem={(child) => (
        <ChildCard
          child={child}
          onOpen={(discipline) =>
            navigation.navigate('ChildDetail', { childId: child.id, discipline })
          }
        />
      )}
      emptyState={{
        icon: 'account-child',
        title: 'No children yet',
        message: 'Add your child to enrol them and follow their progress.',
        action: { label: 'Add a child', icon: 'plus', onPress: addChild },
      }}
    />
  );
}
