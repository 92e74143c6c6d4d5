import type { ComponentType, PropsWithChildren } from 'react';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface StoredCredentials {
  token: string;
  userId: string;
}

export interface TokenStorage {
  load(): Promise<StoredCredentials | null>;
  save(credentials: StoredCredentials): Promise<void>;
  clear(): Promise<void>;
}

export interface CalendarEvent {
  title: string;
  /** An instant, or for an all-day event its first date (YYYY-MM-DD). */
  startsAt: string;
  /** An instant, or for an all-day event its last date. */
  endsAt: string;
  isAllDay?: boolean;
  location?: string;
  notes?: string;
}

export interface CalendarAdapter {
  /** Opens the system's editor. Android does not report the outcome, which is then `closed`. */
  addEvent(event: CalendarEvent): Promise<'saved' | 'closed' | 'denied'>;
}

export interface LocationAdapter {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  getPosition(): Promise<{ latitude: number; longitude: number }>;
}

export interface PushAdapter {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Creates Android's notification channels. Call it before `requestPermission`. */
  createChannels(channels: { id: string; name: string }[]): Promise<void>;
  /** The APNs or FCM token, or null where the build cannot receive pushes. */
  getToken(): Promise<string | null>;
  /** Invalidates the token, so that pushes stop without the server's help. */
  unregister(): Promise<void>;
  /** Removes the app's delivered pushes from the notification tray. */
  dismissDelivered(): Promise<void>;
  /** Calls `listener` when a push arrives in the foreground. Returns the unsubscribe function. */
  subscribeToArrivals(listener: () => void): () => void;
  /** Calls `listener` with the data of each tapped push, including one that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm. */
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface DatePickerAdapter {
  /** A `dialog` confirms by itself; an `inline` picker is shown in a sheet with a Done button. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}

export interface HostedFormAdapter {
  /** Where the payment provider's form redirects when it ends. */
  getReturnUrl(): string;
  /** `dismissed` means that the user closed the form, which they may have submitted first. */
  open(url: string): Promise<'completed' | 'cancelled' | 'dismissed'>;
}

export interface PickedFile {
  name: string;
  /** In bytes; undefined if the system does not report it. */
  size?: number;
  uri: string;
  /** A multipart body with the file in the field named `file`. */
  createFormData(): FormData;
}

export interface FilesAdapter {
  /** Null if the user cancels. */
  pickImage(): Promise<PickedFile | null>;
  pickCsv(): Promise<PickedFile | null>;
  sharePdf(html: string, fileName: string): Promise<void>;
  shareCsv(content: string, fileName: string): Promise<void>;
}

export interface LinksAdapter {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Calls `listener` with each link, including the latest one that arrived without a listener. */
  subscribeToLinks(listener: (url: string) => void): () => void;
}

/** What the app needs from the phone. An entry point passes one to `App`. */
export interface Device {
  apiUrl: string;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  tokenStorage: TokenStorage;
  calendar: CalendarAdapter;
  location: LocationAdapter;
  push: PushAdapter;
  datePicker: DatePickerAdapter;
  hostedForm: HostedFormAdapter;
  files: FilesAdapter;
  links: LinksAdapter;
  createUuid(): string;
}
