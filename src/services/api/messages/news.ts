import type { Messages } from './types';

export const newsMessages = {
  not_an_image: "That file isn't a photo we can use. Choose a JPEG or PNG.",
  image_expired: 'This photo has expired. Please add it again.',
  event_deleted: 'This event has been deleted. Choose another.',
  no_recipients: 'Nobody is in this group yet, so there is no one to tell.',
} satisfies Messages;
