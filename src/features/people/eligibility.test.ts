import { ENUM_VALUES } from '../../api/metadata';
import { ELIGIBILITY_AREAS } from './eligibility';

it('lists every eligibility value in exactly one area', () => {
  expect(ELIGIBILITY_AREAS.flatMap(area => area.values)).toEqual(ENUM_VALUES.Eligibility);
});
