import { useDevice } from '../contexts/DeviceContext';
import { useToast } from './Toast';

/** Returns the function that opens a web, tel: or mailto: URL, and reports when no app can. */
export function useOpenUrl() {
  const { links } = useDevice();
  const toast = useToast();
  return (url: string) =>
    void links.openUrl(url).catch(() => toast.showError("This phone couldn't open that."));
}
