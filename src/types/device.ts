import type { GeoPoint, NotificationTarget } from '@unfurl/contract';
import type { ComponentType } from 'react';
import type { DateTimePickerProps, MapViewProps, WebViewProps } from './deviceViews';

export type Unsubscribe = () => void;

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  addListener(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type PositionResult =
  { status: 'found'; point: GeoPoint } | { status: 'denied' } | { status: 'unavailable' };

export interface Geolocation {
  /** Asks for permission when needed. Never rejects. */
  getPosition(): Promise<PositionResult>;
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Reminder extends LocalNotification {
  triggerAt: Date;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Makes the scheduled reminders equal to `reminders`, within the platform's limit. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Removes every displayed and scheduled notification. */
  clearNotifications(): Promise<void>;
  /** Taps that happened before the first listener, as in a cold start, are delivered to it. */
  addTapListener(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface CalendarEntry {
  title: string;
  startAt: Date;
  endAt: Date;
  timezone: string;
  location: string | null;
  url: string | null;
  notes: string;
}

export interface Calendar {
  /** Opens the system's event form. Android reports only `closed`. */
  addEntry(entry: CalendarEntry): Promise<'saved' | 'closed' | 'denied'>;
}

export interface Sharing {
  shareLink(link: { title: string; url: string }): Promise<void>;
  /** Writes `content` unchanged, as UTF-8, and opens the share sheet. Dismissing it is no error. */
  shareFile(file: { fileName: string; mimeType: string; content: string }): Promise<void>;
}

export interface PickedPhoto {
  previewUri: string;
  /** The value to append to a FormData. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface PhotoPicker {
  /** Resolves to null when the user cancels. */
  pickPhoto(options: { cropSquare: boolean }): Promise<PickedPhoto | null>;
}

export interface Links {
  /** Opens `url` in the system browser or in the app that handles its scheme. */
  openUrl(url: string): Promise<void>;
  openDirections(destination: GeoPoint & { label: string }): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** The `unfurl://` link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  addUrlListener(listener: (url: string) => void): Unsubscribe;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: Error): void;
}

/** Everything that the app needs from the phone. The entry point passes it to `App`. */
export interface Device {
  platform: 'ios' | 'android';
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  geolocation: Geolocation;
  notifications: Notifications;
  calendar: Calendar;
  sharing: Sharing;
  photoPicker: PhotoPicker;
  links: Links;
  crashReporter: CrashReporter;
  /** Null in an Android build without a map key, where mounting a map crashes. */
  MapView: ComponentType<MapViewProps> | null;
  WebView: ComponentType<WebViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
