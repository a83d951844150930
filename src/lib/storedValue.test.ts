import { parseValue, serializeValue } from './storedValue';

const MIGRATIONS = [name => ({ name }), person => ({ ...person, active: true })];

it('runs the migrations that follow the stored version', () => {
  expect(parseValue(serializeValue('Ana', []), MIGRATIONS)).toEqual({ name: 'Ana', active: true });
});

it('leaves a value in the current format as it is', () => {
  expect(parseValue(serializeValue({ name: 'Ana', active: false }, MIGRATIONS), MIGRATIONS)).toEqual({
    name: 'Ana',
    active: false,
  });
});

it('reads corrupt text as missing', () => {
  expect(parseValue('{"formatVersion":', MIGRATIONS)).toBeUndefined();
});
