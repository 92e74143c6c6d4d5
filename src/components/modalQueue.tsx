import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { Platform } from 'react-native';

const IOS_DISMISSAL_DELAY_MS = 200;

/**
 * Calls `callback` once a modal that was just unmounted is gone. iOS dismisses it asynchronously
 * and sends it no `onDismiss`; presenting or dismissing another one meanwhile freezes the app.
 */
export function runAfterModalDismissal(callback: () => void): void {
  if (Platform.OS === 'ios') setTimeout(callback, IOS_DISMISSAL_DELAY_MS);
  else callback();
}

class ModalQueue {
  private readonly ids: string[] = [];
  private readonly listeners = new Set<() => void>();

  getFirstId = (): string | undefined => this.ids[0];

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  add(id: string): void {
    this.ids.push(id);
    this.listeners.forEach((listener) => listener());
  }

  remove(id: string): void {
    this.ids.splice(this.ids.indexOf(id), 1);
    this.listeners.forEach((listener) => listener());
  }
}

const ModalQueueContext = createContext<ModalQueue | null>(null);

/** iOS presents one modal at a time from the app and one from each modal, so each has a queue. */
export function ModalQueueProvider({ children }: PropsWithChildren) {
  const [queue] = useState(() => new ModalQueue());
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

/** Queues a modal while the caller is mounted. True once each earlier modal has been dismissed. */
export function useCanPresentModal(): boolean {
  const queue = useContext(ModalQueueContext);
  if (!queue) throw new Error('useCanPresentModal requires ModalQueueProvider');
  const id = useId();

  useLayoutEffect(() => {
    queue.add(id);
    return () => runAfterModalDismissal(() => queue.remove(id));
  }, [queue, id]);

  return useSyncExternalStore(queue.subscribe, () => queue.getFirstId() === id);
}
