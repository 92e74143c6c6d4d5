import { addEventListener } from 'expo-linking';
import { links } from './links';

jest.mock('expo-linking', () => ({
  getLinkingURL: () => 'tumbleturn://match/1',
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

test('the link that launched the app is reported once', () => {
  const listener = jest.fn();

  links.subscribeToLinks(listener);
  links.subscribeToLinks(listener);

  expect(listener.mock.calls).toEqual([['tumbleturn://match/1']]);
});

test('a link that arrives later is reported', () => {
  const listener = jest.fn();
  links.subscribeToLinks(listener);

  addEventListener.mock.lastCall[1]({ url: 'tumbleturn://event/2' });

  expect(listener).toHaveBeenLastCalledWith('tumbleturn://event/2');
});
