import { links } from './links';

const MATCH_URL = 'tumbleturn://match/1';

const mockListeners = new Set();
let mockLatestUrl = null;

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLatestUrl,
  clearInitialURL: () => (mockLatestUrl = null),
  addEventListener(_type, listener) {
    mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
}));

function receiveLink(url) {
  mockLatestUrl = url;
  mockListeners.forEach((listener) => listener({ url }));
}

afterEach(() => mockListeners.clear());

test('a link that arrives without a subscriber is reported to the next one only', () => {
  const listener = jest.fn();
  receiveLink(MATCH_URL);

  links.subscribeToLinks(listener);
  links.subscribeToLinks(listener);

  expect(listener.mock.calls).toEqual([[MATCH_URL]]);
});

test('a link that arrives with a subscriber is reported to that one only', () => {
  const listener = jest.fn();
  links.subscribeToLinks(listener);

  receiveLink(MATCH_URL);
  links.subscribeToLinks(listener);

  expect(listener.mock.calls).toEqual([[MATCH_URL]]);
});
