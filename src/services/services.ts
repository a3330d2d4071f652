import type { AudioPlayerComponent } from './audio-player';
import type { DateTimePickerComponent } from './date-time-picker';
import type { StorageService } from './storage';

export type Unsubscribe = () => void;

export interface Clock {
  /** Returns ISO 8601 with the local offset, so the first ten characters are the local date. */
  getTimestamp(): string;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
  hideSplashScreen(): void;
}

export interface DailyNotification {
  id: string;
  hour: number;
  minute: number;
  title: string;
  body: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the platform still allows it, and resolves to the final state. */
  requestPermission(): Promise<boolean>;
  /** Replaces any scheduled notification with the same `id`. */
  scheduleDaily(notification: DailyNotification): Promise<void>;
  cancelScheduled(): Promise<void>;
  dismissDelivered(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

/** Both methods reject when no app opens for `number`. */
export interface Telephony {
  openDialler(number: string): Promise<void>;
  openTextMessage(number: string, body?: string): Promise<void>;
}

/** `unconfirmed`: the share sheet closed, and the platform does not report what the user did. */
export type ShareResult = 'shared' | 'cancelled' | 'unconfirmed';

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileTransfer {
  shareJson(fileName: string, json: string): Promise<ShareResult>;
  /** Renders `html` as an A4 PDF. */
  sharePdf(fileName: string, html: string): Promise<ShareResult>;
  /** Resolves to `undefined` when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  deleteCachedFiles(): void;
}

/** `unavailable` means that the phone has no screen lock. */
export type AuthenticationResult = 'success' | 'failure' | 'unavailable';

export interface Authentication {
  isAvailable(): Promise<boolean>;
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}

export interface Display {
  /** Hides the app's content in the app switcher. */
  setCaptureProtection(isEnabled: boolean): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface DeviceLocale {
  /** Returns an ISO 3166-1 alpha-2 code. */
  getRegionCode(): string | undefined;
  uses24HourClock(): boolean;
}

/** Everything that touches the platform. An entry point passes the implementations to `App`. */
export interface Services {
  clock: Clock;
  lifecycle: AppLifecycle;
  storage: StorageService;
  notifications: Notifications;
  telephony: Telephony;
  files: FileTransfer;
  authentication: Authentication;
  display: Display;
  haptics: Haptics;
  locale: DeviceLocale;
  generateId: () => string;
  AudioPlayer: AudioPlayerComponent;
  DateTimePicker: DateTimePickerComponent;
}
