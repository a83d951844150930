import { TextInput } from 'react-native';

import type { DeviceAdapters } from '../../platform/types';
import { createMemoryStorage } from './memoryStorage';

export function createFakeDeviceAdapters(): DeviceAdapters {
  const secrets = new Map<string, string>();
  return {
    apiUrl: 'http://127.0.0.1',
    storage: createMemoryStorage(),
    secureStorage: {
      getItem: async key => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async key => void secrets.delete(key),
    },
    // Tests pick a value with `typeInto('Picker', value)`.
    DateTimePicker: ({ onSelect }) => <TextInput aria-label="Picker" onChangeText={onSelect} />,
    pickFile: jest.fn(async () => null),
    copyText: jest.fn(),
    setColorScheme: jest.fn(),
    getDeviceSettings: () => ({ languages: ['en'], region: 'DE', timeZone: 'Europe/Berlin' }),
    subscribeToConnectivity: () => () => undefined,
  };
}
