import type { ComponentType } from 'react';

import type { DocumentAdapters } from './documents';
import type { MapAdapters } from './maps';
import type { PasskeyAdapters } from './passkeys';
import type { PushAdapters } from './push';

export interface KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

interface DeviceSettings {
  /** ISO 639 codes, most preferred first. */
  languages: string[];
  /** An ISO 3166 code. */
  region: string;
  timeZone: string;
}

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, as is the selected value. */
  value: string;
  onSelect: (value: string) => void;
  onCancel: () => void;
}

export interface PickedFile {
  name: string;
  base64: string;
}

export interface DeviceAdapters {
  apiUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  /** Open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  copyText: (text: string) => void;
  /** Sets the theme of system dialogs, keyboards and share sheets. Null follows the system. */
  setColorScheme: (scheme: 'light' | 'dark' | null) => void;
  getDeviceSettings: () => DeviceSettings;
  /** Returns the function that unsubscribes. */
  subscribeToConnectivity: (listener: () => void) => () => void;
}

/** Everything that the app needs from the device. The entry point hands it to `App`. */
export type PlatformAdapters = DeviceAdapters &
  DocumentAdapters &
  MapAdapters &
  PasskeyAdapters &
  PushAdapters;
