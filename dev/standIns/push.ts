import type { PushAdapter } from '../../src/services/device/Device';
import { showBanner } from './banner';
import { createPermission } from './permission';

const TOKEN_KEY = 'push-token';
/** The data of a push that launches the app; a test sets it before a reload. */
const LAUNCH_DATA_KEY = 'push-launch-data';

const arrivalListeners = new Set<() => void>();
const tapListeners = new Set<(data: unknown) => void>();

export interface Push {
  title: string;
  body: string;
  deviceTokens: string[];
  data: unknown;
}

/** Shows a push that is addressed to this browser tab. */
export function receivePush({ title, body, deviceTokens, data }: Push): void {
  if (!deviceTokens.includes(sessionStorage.getItem(TOKEN_KEY) ?? '')) return;
  arrivalListeners.forEach((listener) => listener());
  showBanner('Tumbleturn', title, body, () => tapListeners.forEach((listener) => listener(data)));
}

export const push: PushAdapter = {
  ...createPermission('push'),
  createChannels: async () => undefined,
  async getToken() {
    const token = sessionStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
    sessionStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  unregister: async () => sessionStorage.removeItem(TOKEN_KEY),
  dismissDelivered: async () => undefined,
  subscribeToArrivals(listener) {
    arrivalListeners.add(listener);
    return () => arrivalListeners.delete(listener);
  },
  subscribeToTaps(listener) {
    const launchData = sessionStorage.getItem(LAUNCH_DATA_KEY);
    sessionStorage.removeItem(LAUNCH_DATA_KEY);
    if (launchData) listener(JSON.parse(launchData));
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
