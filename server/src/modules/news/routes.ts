import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  ADMIN_ROLES,
  ALL_ROLES,
  definePublicRoute,
  defineRoute,
  fileResponseSchema,
} from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { deletePost } from './delete-post.ts';
import { getImageFile, MAX_UPLOAD_SIZE, uploadImage } from './images.ts';
import { renderBody } from './markdown.ts';
import { getPost, listPosts, markPostRead } from './read-posts.ts';
import { publishPost, updatePost } from './save-post.ts';
import {
  editablePostSchema,
  imageSchema,
  newPostSchema,
  postInputSchema,
  postSchema,
  previewInputSchema,
  previewSchema,
} from './schemas.ts';

export const newsRoutes = [
  defineRoute({
    method: 'get',
    path: '/news',
    summary: 'List news posts, newest first',
    roles: ALL_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(postSchema),
    handle: (context, { query }) => listPosts(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/news/{postId}',
    summary: 'Get a news post',
    roles: ALL_ROLES,
    response: postSchema,
    handle: (context, { params }) => getPost(context, params.postId),
  }),
  defineRoute({
    method: 'post',
    path: '/news/{postId}/read',
    summary: 'Mark a news post and its notification as read',
    roles: ALL_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => markPostRead(context, params.postId),
  }),
  definePublicRoute({
    method: 'get',
    path: '/news/images/{imageId}',
    summary: 'Get a news image; its random ID is known only to signed-in users',
    response: fileResponseSchema,
    handle: (context, { params }) => getImageFile(context, params.imageId),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/news',
    summary: 'Publish a news post and notify everyone',
    roles: ADMIN_ROLES,
    body: newPostSchema,
    response: postSchema,
    handle: (context, { body }) => publishPost(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/news/{postId}',
    summary: 'Get a news post with its Markdown source',
    roles: ADMIN_ROLES,
    response: editablePostSchema,
    handle: (context, { params }) => getPost(context, params.postId),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/news/{postId}',
    summary: 'Edit a news post without notifying again',
    roles: ADMIN_ROLES,
    body: postInputSchema,
    response: postSchema,
    handle: (context, { params, body }) => updatePost(context, params.postId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/news/{postId}',
    summary: 'Delete a news post and its notifications',
    roles: ADMIN_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => deletePost(context, params.postId),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/news/preview',
    summary: 'Render Markdown as it would be published',
    roles: ADMIN_ROLES,
    body: previewInputSchema,
    response: previewSchema,
    handle: async (_context, { body }) => renderBody(body.body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/news/images',
    summary: 'Upload an image for a news post',
    roles: ADMIN_ROLES,
    bytes: { encoding: 'multipart', maxSize: MAX_UPLOAD_SIZE },
    response: imageSchema,
    handle: (context, { bytes }) => uploadImage(context, bytes),
  }),
];
