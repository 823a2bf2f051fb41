import type { ComponentType } from 'react';

import type { Coordinates } from '@/models/coordinates';

/** Read-only connection to the bundled `metro.db`. */
export interface DatabaseConnection {
  getAllRows(sql: string): Promise<Record<string, unknown>[]>;
  close(): Promise<void>;
}

/** Synchronous persistent storage. Either method may throw. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
}

export interface PositionFix extends Coordinates {
  /** Radius of uncertainty. Null when the platform reports none. */
  accuracyMetres: number | null;
}

/** Approximate location counts as `granted`. */
export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationProvider {
  /** Reads the foreground permission without showing the system prompt. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  /** Has no timeout: the promise may never settle. */
  getPosition(): Promise<PositionFix>;
}

export interface UrlOpener {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Clock {
  getNow(): Date;
  /** Returns the phone's IANA time zone, or null when it has none. */
  getTimeZone(): string | null;
}

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  initialValue: Date;
  /** IANA time zone whose wall clock the rider edits. */
  timeZone: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Texts of a dialog that confirms a destructive action. */
export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Everything that the app needs from the device. Each entry point passes one to `App`. */
export interface AppServices {
  storage: KeyValueStorage;
  location: LocationProvider;
  urlOpener: UrlOpener;
  clock: Clock;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  openDatabase(): Promise<DatabaseConnection>;
  /** Returns BCP 47 tags in the rider's order of preference. */
  getLanguageTags(): string[];
  /** Calls `listener` when the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToResume(listener: () => void): () => void;
  /** Resolves to true when the rider confirms. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
}
