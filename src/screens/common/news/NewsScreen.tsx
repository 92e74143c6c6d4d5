import { PostCard } from '../../../components/cards/PostCard';
import { IconButton } from '../../../components/IconButton';
import { listPageItems, ListScreen } from '../../../components/layout/ListScreen';
import type { ScreenProps } from '../../../navigation/types';
import { usePostsQuery } from '../../../services/api/news';
import { useProfile } from '../../../services/api/profile';

export function NewsScreen({ navigation }: ScreenProps<'News'>) {
  const { role, schoolName } = useProfile();
  const postsQuery = usePostsQuery();
  const openEditor = () => navigation.navigate('NewsEditor');

  return (
    <ListScreen
      eyebrow={schoolName}
      title="News"
      actions={
        <>
          {role !== 'parent' && (
            <IconButton
              icon="bullhorn-outline"
              label="Send a notice"
              onPress={() => navigation.navigate('SendNotice')}
            />
          )}
          {role === 'admin' && <IconButton icon="plus" label="New post" onPress={openEditor} />}
        </>
      }
      query={postsQuery}
      items={listPageItems(postsQuery.data)}
      layout="cards"
      getKey={(post) => post.id}
      renderItem={(post) => <PostCard post={post} hasExcerpt />}
      emptyState={{
        icon: 'newspaper-variant-outline',
        title: 'No news yet',
        message: 'Results, trials and announcements from the pool will show here.',
        action:
          role === 'admin' ? { label: 'Write the first post', onPress: openEditor } : undefined,
      }}
    />
  );
}
