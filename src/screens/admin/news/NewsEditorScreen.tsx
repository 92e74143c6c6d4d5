import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RowGroup } from '../../../components/Card';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { IconButton } from '../../../components/IconButton';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useOpenTab } from '../../../navigation/tabs';
import type { ScreenProps } from '../../../navigation/types';
import {
  useDeletePostMutation,
  useEditablePostQuery,
  useSavePostMutation,
  useUploadImageMutation,
} from '../../../services/api/news';
import type { Schema } from '../../../services/api/types';
import { DeleteButton } from '../DeleteButton';
import { AttachedEventField } from './AttachedEventField';
import { ImageField } from './ImageField';
import { MarkdownField } from './MarkdownField';
import { PreviewSheet } from './PreviewSheet';

function PostForm({ post }: { post?: Schema<'EditableNewsPost'> }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const toast = useToast();
  const savePost = useSavePostMutation(post?.id);
  const deletePost = useDeletePostMutation();
  const upload = useUploadImageMutation();
  const [imageUrl, setImageUrl] = useState(post?.imageUrl ?? null);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const form = useForm<Schema<'NewsPostInput'>>({
    initialValues: {
      title: post?.title ?? '',
      body: post?.body ?? '',
      imageId: post?.imageId ?? null,
      pinned: post?.pinned ?? false,
      eventId: post?.event?.id ?? null,
    },
    submit: savePost.mutateAsync,
    onSuccess() {
      toast.showSuccess(post ? 'Post updated' : 'Post published');
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      eyebrow="News"
      title={post ? 'Edit post' : 'New post'}
      actions={
        <IconButton icon="eye-outline" label="Preview" onPress={() => setIsPreviewOpen(true)} />
      }
      form={{ ...form, isSubmitting: form.isSubmitting || upload.isPending }}
      submitLabel={post ? 'Save changes' : 'Publish'}
    >
      <TextField label="Title" placeholder="What's the news?" {...form.getFieldProps('title')} />
      <MarkdownField label="Story" {...form.getFieldProps('body')} />
      <ImageField
        imageUrl={imageUrl}
        upload={upload}
        error={form.getError('imageId')}
        onChange={(image) => {
          setImageUrl(image?.url ?? null);
          form.setValue('imageId', image?.id ?? null);
        }}
      />
      <AttachedEventField savedEvent={post?.event} {...form.getFieldProps('eventId')} />
      <RowGroup>
        <SwitchRow
          icon="pin-outline"
          tone="warning"
          title="Pin to Home"
          subtitle="Keeps it above newer posts"
          {...form.getFieldProps('pinned')}
        />
      </RowGroup>
      <Text variant="caption" className="text-center">
        {post ? "Saving changes won't notify anyone again." : 'Publishing notifies everyone.'}
      </Text>
      {post && (
        <DeleteButton
          recordName="post"
          consequence="It will disappear from News and from everyone's inbox."
          form={form}
          deleteRecord={() => deletePost.mutateAsync(post.id)}
          onDeleted={() => openTab('News')}
        />
      )}
      {isPreviewOpen && (
        <PreviewSheet
          title={form.values.title ?? ''}
          body={form.values.body ?? ''}
          imageUrl={imageUrl}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </FormScreen>
  );
}

function SavedPostForm({ postId }: { postId: string }) {
  return (
    <QueryGate query={useEditablePostQuery(postId)} eyebrow="News" title="Edit post">
      {(post) => <PostForm post={post} />}
    </QueryGate>
  );
}

export function NewsEditorScreen({ route }: ScreenProps<'NewsEditor'>) {
  const postId = route.params?.postId;
  return postId ? <SavedPostForm postId={postId} /> : <PostForm />;
}
