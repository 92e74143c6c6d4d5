import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { HostedFormAdapter } from './Device';

const getReturnUrl = () => Linking.createURL('payment-return');

export const hostedForm: HostedFormAdapter = {
  getReturnUrl,
  async open(url) {
    // An ephemeral session shares no cookies, so iOS shows no sign-in prompt before the form.
    const result = await openAuthSessionAsync(url, getReturnUrl(), {
      preferEphemeralSession: true,
    });
    if (result.type !== 'success') return 'dismissed';
    const { queryParams } = Linking.parse(result.url);
    return queryParams?.result === 'completed' ? 'completed' : 'cancelled';
  },
};
