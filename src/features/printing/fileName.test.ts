import { buildFileName } from './fileName';

it.each([
  ['Riverside', 'Riverside midweek 2027-01.pdf'],
  ['Köln/Süd: "2"', 'Köln Süd 2 midweek 2027-01.pdf'],
  ['../..\n', 'midweek 2027-01.pdf'],
])('makes a valid file name of %j', (congregationName, expectedName) => {
  expect(buildFileName([congregationName, 'midweek 2027-01'], 'pdf')).toBe(expectedName);
});

it('shortens a long congregation name, not the period', () => {
  expect(buildFileName(['会'.repeat(100), 'midweek 2027-01'], 'pdf')).toBe(
    `${'会'.repeat(45)} midweek 2027-01.pdf`,
  );
});
