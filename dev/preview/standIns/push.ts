/** The fake `PushGateway`. Its state is in `localStorage`, so that it outlives a reload as a phone's does. */
import type {
  PushAdapters,
  PushGateway,
  PushPayload,
  PushPermission,
  PushTap,
} from '../../../src/platform/push';

const STATE_KEY = 'fakePush';
const TIMER_INTERVAL_MS = 500;

export interface FakeMessage extends PushPayload {
  personId: string;
  /** Set for a scheduled message. */
  fireAt?: number;
}

export interface FakePushState {
  sent: FakeMessage[];
  scheduled: FakeMessage[];
  token: string | null;
  permission: PushPermission;
  /** What the user answers when the app requests permission. */
  permissionAnswer: PushPermission;
  /** Makes `send` and `schedule` reject. */
  isRefusing: boolean;
  /** How long `send` and `schedule` take. */
  delayMs: number;
  /** A tap that the app has not received yet. */
  pendingTap: PushTap | null;
  /** The tap that starts the app at the next reload. */
  launchingTap: PushTap | null;
}

const INITIAL_STATE: FakePushState = {
  sent: [],
  scheduled: [],
  token: null,
  permission: 'granted',
  permissionAnswer: 'granted',
  isRefusing: false,
  delayMs: 0,
  pendingTap: null,
  launchingTap: null,
};

function readState(): FakePushState {
  return { ...INITIAL_STATE, ...JSON.parse(localStorage.getItem(STATE_KEY) ?? '{}') };
}

function updateState(changes: Partial<FakePushState>): void {
  localStorage.setItem(STATE_KEY, JSON.stringify({ ...readState(), ...changes }));
}

async function recordMessage(list: 'sent' | 'scheduled', message: FakeMessage): Promise<void> {
  const { delayMs, isRefusing } = readState();
  await new Promise(resolve => setTimeout(resolve, delayMs));
  if (isRefusing) {
    throw new Error(`The fake gateway refused the message ${message.id}.`);
  }
  updateState({ [list]: [...readState()[list], message] });
}

function fireDueMessages(): void {
  const { sent, scheduled } = readState();
  const dueMessages = scheduled.filter(({ fireAt = 0 }) => fireAt <= Date.now());
  if (dueMessages.length > 0) {
    updateState({
      sent: [...sent, ...dueMessages],
      scheduled: scheduled.filter(message => !dueMessages.includes(message)),
    });
  }
}

const pushGateway: PushGateway = {
  register: async token => updateState({ token }),
  getToken: async () => readState().token,
  send: (personId, title, body, details) => recordMessage('sent', { personId, title, body, ...details }),
  schedule: (personId, fireAt, payload) => recordMessage('scheduled', { personId, fireAt, ...payload }),
  listScheduledIds: async () => readState().scheduled.map(({ id }) => id),
  cancelScheduled: async ids =>
    updateState({ scheduled: readState().scheduled.filter(({ id }) => !ids.includes(id)) }),
  reset: async () => updateState({ token: null, sent: [], scheduled: [] }),
  getPermission: async () => readState().permission,
  async requestPermission() {
    updateState({ permission: readState().permissionAnswer });
    return readState().permission;
  },
  openSystemSettings: async () => updateState({ permission: 'granted' }),
  subscribeToTaps(listener) {
    function reportTap(field: 'pendingTap' | 'launchingTap'): void {
      const tap = readState()[field];
      if (tap) {
        updateState({ [field]: null });
        listener(tap);
      }
    }

    reportTap('launchingTap');
    const timer = setInterval(() => reportTap('pendingTap'), TIMER_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};

const fakePush = { readState, updateState };

declare global {
  interface Window {
    /** For end-to-end tests and the browser's console. */
    fakePush: typeof fakePush;
  }
}

window.fakePush = fakePush;
setInterval(fireDueMessages, TIMER_INTERVAL_MS);

export const pushStandIns: PushAdapters = { pushGateway };
