import { parseSubjectLink } from './links';

const ID = '0b0e3c1c-52a4-4f0e-9a57-2f1f6f0c8e11';

test('a link to a subject gives its type and ID', () => {
  expect(parseSubjectLink(`tumbleturn://news_post/${ID}`)).toEqual({ type: 'news_post', id: ID });
});

test.each([
  'tumbleturn://payment-return?result=completed',
  'tumbleturn://match/not-an-id',
  `https://example.com/match/${ID}`,
])('%s has no subject', (url) => {
  expect(parseSubjectLink(url)).toBeNull();
});
