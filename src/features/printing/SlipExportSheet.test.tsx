import type { Tables } from '../../sync/tables';
import { getTestCongregation, pressButton, pressControl, renderScreen } from '../../testing/renderScreen';

function getReadingParams(): { meetingId: string; partId: string } {
  const [reading] = Object.values(getTestCongregation().tables.parts).filter(
    part => part.weekStart === '2027-01-11' && part.type === 'bible_reading',
  );
  return { meetingId: reading.meetingId, partId: reading.id };
}

it('shares the slip of the chosen room’s student', async () => {
  const params = getReadingParams();
  function addClassroom(tables: Tables, viewerId: string): void {
    tables.meetings[params.meetingId].classroomCount = 1;
    tables.parts[params.partId].classrooms = [{ assigneeId: viewerId, assistantId: null }];
  }
  const { platform } = await renderScreen('PartForm', params, { arrange: addClassroom });

  await pressButton('Assignment slip');
  await pressControl('radio', 'Classroom 1');
  await pressButton('Share');

  expect(platform.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Riverside 2027-01-14 Daniel Okafor.pdf' }),
  );
});
