import { addDays, getLocalDate } from '../../lib/dates';
import { listPersonAssignments } from '../assignments/personAssignments';
import { generateDemoCongregation } from '../demo/demoCongregation';

describe.each(['2027-01-11', '2027-03-18', '2027-06-27'])('the demo on %s', date => {
  const now = Date.parse(`${date}T09:00:00Z`);
  const { tables, elderId, publisherId } = generateDemoCongregation({ now });
  const fromDate = getLocalDate(now, 'Europe/Berlin');

  it('gives the elder an upcoming duty', () => {
    expect(listPersonAssignments(tables, elderId, { fromDate })).toContainEqual(
      expect.objectContaining({ duty: expect.objectContaining({ personId: elderId }) }),
    );
  });

  it('has the publisher’s group clean within a week', () => {
    const assignments = listPersonAssignments(tables, publisherId, {
      fromDate,
      toDate: addDays(fromDate, 7),
    });

    expect(assignments).toContainEqual(
      expect.objectContaining({ duty: expect.objectContaining({ type: 'cleaning' }) }),
    );
  });
});
