import type { PermissionState } from '../../src/services/device/Device';

/** Granted on request, unless the sessionStorage key `permission:<name>` is "denied". */
export function createPermission(name: string) {
  const storageKey = `permission:${name}`;
  const getPermission = async () =>
    (sessionStorage.getItem(storageKey) ?? 'undetermined') as PermissionState;
  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') sessionStorage.setItem(storageKey, 'granted');
      return getPermission();
    },
  };
}
