import * as Linking from 'expo-linking';
import type { LinksAdapter } from './Device';

export const links: LinksAdapter = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  subscribeToLinks(listener) {
    const handleLink = ({ url }: { url: string }) => {
      // The system keeps the latest link, which the next sign-in would open again.
      Linking.clearInitialURL();
      listener(url);
    };
    const pendingUrl = Linking.getLinkingURL();
    if (pendingUrl) handleLink({ url: pendingUrl });
    const subscription = Linking.addEventListener('url', handleLink);
    return () => subscription.remove();
  },
};
