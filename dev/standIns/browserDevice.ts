import type { Device } from '../../src/services/device/Device';
import { showBanner } from './banner';
import { datePicker } from './datePicker';
import { files } from './files';
import { hostedForm } from './hostedForm';
import { createPermission } from './permission';
import { push } from './push';
import { SimulatedSafeArea } from './SimulatedSafeArea';

const CREDENTIALS_KEY = 'credentials';

/** A few kilometres from the seeded venue. */
const POSITION = { latitude: -33.8012, longitude: 151.2631 };

export const browserDevice: Device = {
  apiUrl: new URLSearchParams(location.search).get('api') ?? `http://${location.hostname}:3000`,
  SafeAreaProvider: SimulatedSafeArea,
  // AsyncStorage uses localStorage. sessionStorage keeps the token apart, and each tab can be a user.
  tokenStorage: {
    load: async () => JSON.parse(sessionStorage.getItem(CREDENTIALS_KEY) ?? 'null'),
    save: async (credentials) =>
      sessionStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
    clear: async () => sessionStorage.removeItem(CREDENTIALS_KEY),
  },
  calendar: {
    async addEvent({ title, startsAt }) {
      showBanner('Calendar', title, startsAt);
      return 'saved';
    },
  },
  location: { ...createPermission('location'), getPosition: async () => POSITION },
  push,
  datePicker,
  hostedForm,
  files,
  links: {
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    openSettings: async () =>
      showBanner('Settings', 'Tumbleturn', 'A phone opens its settings here.'),
    // The sessionStorage key `launch-link` stands in for a link that launches the app.
    subscribeToLinks(listener) {
      const link = sessionStorage.getItem('launch-link');
      sessionStorage.removeItem('launch-link');
      if (link) listener(link);
      return () => undefined;
    },
  },
  createUuid: () => crypto.randomUUID(),
};
