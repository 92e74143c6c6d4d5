import { openAuthSessionAsync } from 'expo-web-browser';
import { hostedForm } from './hostedForm';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' },
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'tumbleturn' } },
}));

test("the return URL has the app's scheme", () => {
  expect(hostedForm.getReturnUrl()).toBe('tumbleturn://payment-return');
});

test.each([
  [{ type: 'success', url: 'tumbleturn://payment-return?result=completed' }, 'completed'],
  [{ type: 'success', url: 'tumbleturn://payment-return?result=cancelled' }, 'cancelled'],
  [{ type: 'cancel' }, 'dismissed'],
])("the browser's result %j is %s", async (result, expectedOutcome) => {
  openAuthSessionAsync.mockResolvedValue(result);

  expect(await hostedForm.open('https://pay.example.com/form')).toBe(expectedOutcome);
});
