import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  hashKey,
  onlineManager,
  replaceEqualDeep,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { toApiError, type ApiError } from '../api/ApiError';
import { sendRequest, type ApiRequest } from '../api/client';
import { getErrorMessage } from '../api/errorMessages';

/** Stored on the phone: a change to this shape needs a migration in `loadEntries`. */
export interface QueueEntry<Body = unknown> {
  /** Must be idempotent: it is sent again if its response is lost. */
  request: ApiRequest<Body>;
  /** The query whose data the request changes. */
  queryKey: QueryKey;
  /** What the user calls the change, such as "Attendance for Dolphins". */
  label: string;
  /** The phone's time of the server's acceptance. */
  sentAt?: number;
  /** Why the server refused the request, in the user's words. */
  rejection?: string;
}

type EntriesByQueryHash = Partial<Record<string, QueueEntry[]>>;

const FORMAT_VERSION = 1;
const RETRY_DELAY_MS = 5000;

export function isUnsent(entry: QueueEntry): boolean {
  return entry.sentAt === undefined && entry.rejection === undefined;
}

/** Only the API can refuse an entry. A proxy's response, whatever its status, is unavailability. */
function isRetryable({ code, status }: ApiError): boolean {
  if (code === 'service_unavailable') return true;
  return status < 400 || status >= 500 || [401, 408, 429].includes(status);
}

/** Rejects if the storage fails. A value that is not JSON has no entry to recover. */
async function loadEntries(storageKey: string): Promise<QueueEntry[]> {
  const stored = await AsyncStorage.getItem(storageKey);
  try {
    return stored ? JSON.parse(stored).entries : [];
  } catch {
    return [];
  }
}

function groupByQueryHash(entries: QueueEntry[]): EntriesByQueryHash {
  const groups: EntriesByQueryHash = {};
  for (const entry of entries) (groups[hashKey(entry.queryKey)] ??= []).push(entry);
  return groups;
}

/**
 * One user's writes that work offline, sent in order. A sent entry stays until its query has
 * refetched, so that a screen can show every change that its cached data lacks.
 */
export class OutgoingQueue {
  private readonly listeners = new Set<() => void>();
  private readonly unsubscribe = onlineManager.subscribe(() => void this.flush());
  private entries: QueueEntry[] = [];
  private entriesByQueryHash: EntriesByQueryHash = {};
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isLoaded = false;
  private isFlushing = false;
  private isClosed = false;

  private constructor(
    private readonly storageKey: string,
    private readonly queryClient: QueryClient,
  ) {}

  static async open(userId: string, queryClient: QueryClient): Promise<OutgoingQueue> {
    const queue = new OutgoingQueue(`queue:${userId}`, queryClient);
    // A storage failure must not stop the app from starting; `enqueue` loads again before it writes.
    await queue.load().catch(() => undefined);
    return queue;
  }

  getEntries = (): QueueEntry[] => this.entries;

  /** The same array until an entry of `queryKey` changes; undefined if it has none. */
  getQueryEntries(queryKey: QueryKey): QueueEntry[] | undefined {
    return this.entriesByQueryHash[hashKey(queryKey)];
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Subscribers see the entry at once. Rejects if the phone could not store it. */
  async enqueue(entry: Pick<QueueEntry, 'request' | 'queryKey' | 'label'>): Promise<void> {
    if (!this.isLoaded) await this.load();
    try {
      await this.setEntries([...this.entries.filter((item) => !this.isRefetched(item)), entry]);
    } finally {
      void this.flush();
    }
  }

  dismissRejections(): Promise<void> {
    return this.setEntries(this.entries.filter((entry) => entry.rejection === undefined));
  }

  async flush(): Promise<void> {
    if (this.isFlushing || !onlineManager.isOnline()) return;
    this.isFlushing = true;
    clearTimeout(this.retryTimer);
    const sentEntries: QueueEntry[] = [];
    try {
      for (let entry = this.findNextEntry(); entry; entry = this.findNextEntry()) {
        await this.sendEntry(entry);
        sentEntries.push(entry);
      }
    } catch {
      if (!this.isClosed) this.retryTimer = setTimeout(() => void this.flush(), RETRY_DELAY_MS);
    } finally {
      this.isFlushing = false;
    }
    if (sentEntries.length > 0) this.refetchQueries(sentEntries);
  }

  /** Stops sending. The entries stay stored for the user's next session. */
  close(): void {
    this.isClosed = true;
    this.unsubscribe();
    clearTimeout(this.retryTimer);
  }

  async erase(): Promise<void> {
    this.close();
    await AsyncStorage.removeItem(this.storageKey);
  }

  private async load(): Promise<void> {
    const entries = await loadEntries(this.storageKey);
    if (this.isLoaded) return;
    this.isLoaded = true;
    this.entries = entries;
    this.entriesByQueryHash = groupByQueryHash(entries);
  }

  private findNextEntry(): QueueEntry | undefined {
    return this.isClosed ? undefined : this.entries.find(isUnsent);
  }

  /** Rejects if the entry should be sent again later. */
  private async sendEntry(entry: QueueEntry): Promise<void> {
    let outcome: Pick<QueueEntry, 'sentAt' | 'rejection'>;
    try {
      await sendRequest(entry.request);
      // A fetch that started before the request would lack its change.
      await this.queryClient.cancelQueries({ queryKey: entry.queryKey });
      outcome = { sentAt: Date.now() };
    } catch (error) {
      if (isRetryable(toApiError(error))) throw error;
      outcome = { rejection: getErrorMessage(error) };
    }
    await this.setEntries(
      this.entries.map((item) => (item === entry ? { ...entry, ...outcome } : item)),
    );
  }

  private refetchQueries(sentEntries: QueueEntry[]): void {
    void this.queryClient.invalidateQueries({ refetchType: 'none' });
    const queryKeys = new Map(sentEntries.map(({ queryKey }) => [String(queryKey), queryKey]));
    for (const queryKey of queryKeys.values()) {
      void this.queryClient.invalidateQueries({ queryKey });
    }
  }

  private isRefetched({ sentAt, queryKey }: QueueEntry): boolean {
    const dataUpdatedAt = this.queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? Infinity;
    return sentAt !== undefined && dataUpdatedAt > sentAt;
  }

  private async setEntries(entries: QueueEntry[]): Promise<void> {
    if (this.isClosed) return;
    this.entries = entries;
    this.entriesByQueryHash = replaceEqualDeep(this.entriesByQueryHash, groupByQueryHash(entries));
    this.listeners.forEach((listener) => listener());
    await AsyncStorage.setItem(
      this.storageKey,
      JSON.stringify({ version: FORMAT_VERSION, entries }),
    );
  }
}
