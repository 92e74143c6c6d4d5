import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import type { PickedFile } from '../device/Device';
import { api, getServerUrl } from './client';
import { homeQueryOptions } from './home';
import { PAGED, UNCACHED } from './queryClient';
import type { Schema } from './types';
import { useRequestId } from './useRequestId';

const postsQueryOptions = infiniteQueryOptions({
  ...PAGED,
  queryKey: ['news'],
  queryFn: ({ pageParam }) => api.get('/news', { query: { cursor: pageParam } }),
});

export function getImageUri(imageUrl: string): string {
  return getServerUrl(imageUrl);
}

/** The News list and Home hold whole posts, so a listed post opens at once and offline. */
function findListedPost(queryClient: QueryClient, postId: string) {
  const list = queryClient.getQueryState(postsQueryOptions.queryKey);
  const listedPost = list?.data?.pages
    .flatMap((page) => page.items)
    .find(({ id }) => id === postId);
  if (listedPost) return { post: listedPost, updatedAt: list?.dataUpdatedAt };
  const home = queryClient.getQueryState(homeQueryOptions.queryKey);
  return { post: home?.data?.news.find(({ id }) => id === postId), updatedAt: home?.dataUpdatedAt };
}

export function usePostsQuery() {
  return useInfiniteQuery(postsQueryOptions);
}

export function usePostQuery(postId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['news', postId],
    queryFn: () => api.get('/news/{postId}', { params: { postId } }),
    initialData: () => findListedPost(queryClient, postId).post,
    initialDataUpdatedAt: () => findListedPost(queryClient, postId).updatedAt,
  });
}

export function useEditablePostQuery(postId: string) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['news', postId, 'editable'],
    queryFn: () => api.get('/admin/news/{postId}', { params: { postId } }),
  });
}

export function usePreviewQuery(body: string) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['news', 'preview', body],
    queryFn: () => api.post('/admin/news/preview', { body: { body } }),
  });
}

export function useMarkPostReadMutation() {
  return useMutation({
    mutationFn: (postId: string) => api.post('/news/{postId}/read', { params: { postId } }),
  });
}

/** Publishes a new post when `postId` is undefined. */
export function useSavePostMutation(postId: string | undefined) {
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (body: Schema<'NewsPostInput'>) =>
      postId
        ? api.put('/admin/news/{postId}', { params: { postId }, body })
        : api.post('/admin/news', { body: { ...body, id: requestId } }),
  });
}

export function useDeletePostMutation() {
  return useMutation({
    mutationFn: (postId: string) => api.delete('/admin/news/{postId}', { params: { postId } }),
  });
}

export function useUploadImageMutation() {
  return useMutation({
    mutationFn: (file: PickedFile) =>
      api.post('/admin/news/images', { body: file.createFormData() }),
    meta: { skipsInvalidation: true },
  });
}
