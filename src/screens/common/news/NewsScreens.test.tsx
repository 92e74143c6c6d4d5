import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';
import type { Schema } from '../../../services/api/types';
import { colors, fonts } from '../../../theme/tokens';
import { NewsDetailScreen } from './NewsDetailScreen';
import { NewsScreen } from './NewsScreen';

const POST: Schema<'NewsPost'> = {
  id: 'post-1',
  title: 'Squad trials',
  excerpt: 'Who can try out',
  bodyHtml:
    '<h2>Who can try out</h2><p>Aged <strong>8 to 16</strong>. <a href="https://example.com/form">Sign up</a></p>',
  imageUrl: null,
  pinned: false,
  publishedAt: '2027-02-21T12:30:00+11:00',
  isRead: true,
  event: null,
};

async function renderPost(overrides: Partial<Schema<'NewsPost'>> = {}) {
  const result = await renderScreen(NewsDetailScreen, {
    params: { postId: POST.id },
    responses: { 'GET /news/post-1': { ...POST, ...overrides }, 'POST /news/post-1/read': null },
  });
  await screen.findByText(POST.title);
  return result;
}

test('the list shows only unread titles in bold', async () => {
  const items = [POST, { ...POST, id: 'post-2', title: 'Carnival', isRead: false }];

  await renderScreen(NewsScreen, {
    responses: { 'GET /news': { items, nextCursor: null } },
  });

  expect(await screen.findByText('Carnival')).toHaveStyle({ fontFamily: fonts.bold });
  expect(screen.getByText('Squad trials')).toHaveStyle({ fontFamily: fonts.medium });
});

test('rich text keeps its heading, bold and link styles', async () => {
  await renderPost();

  expect(screen.getByText('Who can try out')).toHaveStyle({
    fontFamily: fonts.black,
    fontSize: 20,
  });
  expect(screen.getByText('8 to 16')).toHaveStyle({ fontFamily: fonts.bold, fontWeight: 'normal' });
  expect(screen.getByText('Sign up')).toHaveStyle({
    color: colors.link,
    textDecorationLine: 'underline',
  });
});

test('a link opens through the device', async () => {
  const { device } = await renderPost();

  fireEvent.press(screen.getByText('Sign up'));

  expect(device.links.openUrl).toHaveBeenCalledWith('https://example.com/form');
});

test('an escaped script element is shown as text', async () => {
  await renderPost({ bodyHtml: '<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>' });

  expect(screen.getByText('<script>alert(1)</script>')).toBeOnTheScreen();
});

test('opening an unread post marks it read', async () => {
  const { requests } = await renderPost({ isRead: false });

  await waitFor(() =>
    expect(requests.map((request) => request.operation)).toContain('POST /news/post-1/read'),
  );
});
