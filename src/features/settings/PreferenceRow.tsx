import { type ReactElement, useState } from 'react';

import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { type Option, OptionSheet } from '../../components/OptionSheet';
import { type Preferences, usePreferences } from './preferences';

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  icon: IconName;
  title: string;
  options: Option<Preferences[Name]>[];
}

export function PreferenceRow<Name extends keyof Preferences>(props: PreferenceRowProps<Name>): ReactElement {
  const { name, icon, title, options } = props;
  const { preferences, updatePreferences } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const value = preferences[name];
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={selected => updatePreferences({ [name]: selected })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
