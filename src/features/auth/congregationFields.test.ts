import { getLocale } from '../../i18n';
import { buildDetailFields } from './congregationFields';

it('offers a time zone under its current name only', () => {
  const { options } = buildDetailFields(getLocale('en'), 'Europe/Berlin').find(
    ({ name }) => name === 'timeZone',
  );

  expect(options.map(({ label }) => label).filter(label => /^K(yi|ie)v$/.test(label))).toEqual(['Kyiv']);
});
