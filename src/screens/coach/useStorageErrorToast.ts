import { useToast } from '../../components/Toast';

/** Returns the handler for a queued change that the phone could not store. */
export function useStorageErrorToast(): () => void {
  const toast = useToast();
  return () =>
    toast.showError("This phone couldn't save that. Keep the app open until it has been sent.");
}
