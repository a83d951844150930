import { moment } from './moment';

// When this fails, upgrade moment-timezone.
it('knows daylight saving time for two more years', () => {
  const year = new Date(jest.getRealSystemTime()).getFullYear() + 2;

  const offsets = ['01', '07'].map(month => moment.tz(`${year}-${month}-01`, 'Europe/Berlin').utcOffset());

  expect(offsets).toEqual([60, 120]);
});
