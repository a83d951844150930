import { BulkEligibilityScreen } from './BulkEligibilityScreen';
import { CodeCardsScreen } from './CodeCardsScreen';
import { PeopleScreen } from './PeopleScreen';
import { PersonFormScreen } from './PersonFormScreen';
import { PersonScreen } from './PersonScreen';

export const screens = {
  People: () => PeopleScreen,
  Person: () => PersonScreen,
  BulkEligibility: () => BulkEligibilityScreen,
};
export const forms = { PersonForm: () => PersonFormScreen, CodeCards: () => CodeCardsScreen };
