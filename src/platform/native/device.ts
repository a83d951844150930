import { API_URL } from '@env';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Appearance } from 'react-native';
import { getCountry, getLocales, getTimeZone } from 'react-native-localize';

import type { DeviceAdapters } from '../types';
import { resolveApiUrl } from './apiUrl';
import { DateTimePicker } from './DateTimePicker';
import { pickFile } from './pickFile';
import { secureStorage } from './secureStorage';

export const deviceAdapters: DeviceAdapters = {
  apiUrl: resolveApiUrl(API_URL, __DEV__),
  storage: createAsyncStorage('lampstand'),
  secureStorage,
  DateTimePicker,
  pickFile,
  copyText: text => Clipboard.setString(text),
  setColorScheme: scheme => Appearance.setColorScheme(scheme ?? 'unspecified'),
  getDeviceSettings: () => ({
    languages: getLocales().map(locale => locale.languageCode),
    region: getCountry(),
    timeZone: getTimeZone(),
  }),
  subscribeToConnectivity: listener => NetInfo.addEventListener(listener),
};
