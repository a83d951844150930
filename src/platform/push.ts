export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushDetails {
  /** A second message with the same id replaces the first. */
  id: string;
  /** The Android channel. `name` is shown in the system's settings. */
  channel: { id: string; name: string };
}

export interface PushPayload extends PushDetails {
  title: string;
  body: string;
}

export interface PushTap {
  personId: string;
  /** The id of the tapped message. */
  id: string;
}

/** Shows notifications on this phone. Any call may be slow or reject. */
export interface PushGateway {
  /** Stores the device token with which background fetch reads the person's notifications. */
  register: (token: string) => Promise<void>;
  send: (personId: string, title: string, body: string, details: PushDetails) => Promise<void>;
  /** `fireAt` is a future timestamp in milliseconds. The message fires even if the app is closed. */
  schedule: (personId: string, fireAt: number, payload: PushPayload) => Promise<void>;
  getToken: () => Promise<string | null>;
  listScheduledIds: () => Promise<string[]>;
  cancelScheduled: (ids: string[]) => Promise<void>;
  /** Removes the device token and every shown and scheduled message. */
  reset: () => Promise<void>;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  openSystemSettings: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (listener: (tap: PushTap) => void) => () => void;
}

export interface PushAdapters {
  pushGateway: PushGateway;
}
