import { type ReactElement, useState } from 'react';

import { Button } from '../../../src/components/Button';
import { Sheet } from '../../../src/components/Sheet';
import { useLocale } from '../../../src/i18n';
import type { DateTimePickerProps, DeviceAdapters, PickedFile } from '../../../src/platform/types';

const INPUT_STYLE = { fontSize: 20, padding: 12 };

function DateTimePicker({ title, mode, value, onSelect, onCancel }: DateTimePickerProps): ReactElement {
  const { t } = useLocale();
  const [text, setText] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} isDisabled={!text} onPress={() => onSelect(text)} />}
    >
      <input
        aria-label="Picker"
        type={mode}
        value={text}
        onChange={event => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files![0];
      const reader = new FileReader();
      reader.onload = () => resolve({ name: file.name, base64: String(reader.result).split(',')[1] ?? '' });
      reader.readAsDataURL(file);
    };
    input.click();
  });
}

export const deviceStandIns: DeviceAdapters = {
  apiUrl: '/api',
  storage: {
    getAllKeys: async () => Object.keys(localStorage),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value)),
    removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
  },
  secureStorage: {
    getItem: async key => localStorage.getItem(`keychain/${key}`),
    setItem: async (key, value) => localStorage.setItem(`keychain/${key}`, value),
    removeItem: async key => localStorage.removeItem(`keychain/${key}`),
  },
  DateTimePicker,
  pickFile,
  copyText: text => void navigator.clipboard.writeText(text),
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme ?? 'light dark';
  },
  getDeviceSettings: () => ({
    languages: navigator.languages.map(tag => tag.split('-')[0]),
    // Getters, because the launch reads only `languages` and the first use of `Intl` is slow.
    get region() {
      return new Intl.Locale(navigator.language).region ?? 'DE';
    },
    get timeZone() {
      return Intl.DateTimeFormat().resolvedOptions().timeZone;
    },
  }),
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    ['online', 'offline'].forEach(type =>
      window.addEventListener(type, listener, { signal: controller.signal }),
    );
    return () => controller.abort();
  },
};
