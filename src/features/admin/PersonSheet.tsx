import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Person } from '../../api/types';
import { OptionSheet } from '../../components/OptionSheet';
import { getFullName } from '../../lib/names';

/** Picks one of `people` and opens their access. */
export function PersonSheet(props: { title: string; people: Person[]; onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  return (
    <OptionSheet
      title={props.title}
      options={props.people.map(person => ({ value: person.id, label: getFullName(person) }))}
      onSelect={personId => navigation.navigate('PersonAccess', { personId })}
      onClose={props.onClose}
    />
  );
}
