import { PeopleScreen } from './PeopleScreen';
import { PersonFormScreen } from './PersonFormScreen';

export const screens = { People: PeopleScreen };
export const forms = { PersonForm: PersonFormScreen };
