import * as Linking from 'expo-linking';
import type { LinksAdapter } from './Device';

/** Read once, so that signing in again does not reopen the link that launched the app. */
let launchUrl = Linking.getLinkingURL();

export const links: LinksAdapter = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  subscribeToLinks(listener) {
    if (launchUrl) listener(launchUrl);
    launchUrl = null;
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
