import { screen } from '@testing-library/react-native';

import { deleteRecords, putRecords } from '../../sync/tables';
import {
  getTestCongregation,
  pressButton,
  pressControl,
  renderScreen,
  typeInto,
} from '../../testing/renderScreen';
import { buildEnrolment } from '../../testing/reports';
import { ALL_GROUPS } from './groupProgress';
import { listEnrolments } from './pioneers';
import { listMissingPeople, listReporters } from './reporters';
import { findReport } from './reportIndex';

const { elderId, publisherId } = getTestCongregation();

describe('MonthReports', () => {
  it('moves on to the next missing person after saving', async () => {
    const { server } = await renderScreen('MonthReports', { month: '2026-12', groupKey: ALL_GROUPS });
    const countMissing = (): number => listMissingPeople(listReporters(server.tables, '2026-12')).length;
    const expectedCount = countMissing() - 2;

    await pressButton('Enter missing reports');
    for (const answer of ['Yes', 'No']) {
      await pressControl('radio', answer);
      await pressButton('Save and next');
    }

    expect(countMissing()).toBe(expectedCount);
  });

  it('confirms the saved report above the next form', async () => {
    await renderScreen('MonthReports', { month: '2026-12', groupKey: ALL_GROUPS });

    await pressButton('Enter missing reports');
    await pressControl('radio', 'Yes');
    await pressButton('Save and next');

    expect(screen.getByText('Saved for Joy Adeyemi')).toBeOnTheScreen();
  });

  it('is closed to publishers', async () => {
    await renderScreen('MonthReports', { month: '2026-12', groupKey: ALL_GROUPS }, { viewer: 'publisher' });

    expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
  });
});

describe('ReportForm', () => {
  it('asks for hours once the person is enrolled as a pioneer from the form', async () => {
    await renderScreen('ReportForm', { personId: elderId, month: '2026-12' });

    await pressButton('Hours to enter? Enrol as a pioneer');
    await pressButton('Save');

    expect(screen.getByLabelText('Hours')).toBeOnTheScreen();
  });

  it('files a report for a locked month as late', async () => {
    const { server } = await renderScreen(
      'ReportForm',
      { personId: publisherId, month: '2026-10' },
      { arrange: tables => deleteRecords(tables.serviceReports, report => report.personId === publisherId) },
    );

    await typeInto('Hours', '50');
    await pressButton('Save');

    expect(findReport(server.tables, publisherId, '2026-10')).toMatchObject({
      countedMonth: '2026-12',
      enteredById: elderId,
    });
  });
});

describe('RecordCard', () => {
  it('shows a missing month as missing', async () => {
    await renderScreen('RecordCard', { personId: publisherId });

    expect(screen.getByRole('button', { name: 'December' })).toHaveTextContent(/Missing/);
  });

  it('lists no future month', async () => {
    await renderScreen('RecordCard', { personId: publisherId });

    expect(screen.getByText('January')).toBeOnTheScreen();
    expect(screen.queryByText('February')).toBeNull();
  });

  it('is closed to another publisher', async () => {
    await renderScreen('RecordCard', { personId: elderId }, { viewer: 'publisher' });

    expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
  });
});

describe('PublisherActivity', () => {
  it('lists someone without reports as inactive', async () => {
    await renderScreen(
      'PublisherActivity',
      { month: '2026-12' },
      { arrange: tables => deleteRecords(tables.serviceReports, report => report.personId === publisherId) },
    );

    await pressControl('radio', /Inactive/);

    expect(screen.getByText('Ana Ribeiro')).toBeOnTheScreen();
  });
});

describe('Pioneers', () => {
  it('shows the progress toward the yearly goal', async () => {
    await renderScreen(
      'Pioneers',
      { month: '2026-12' },
      {
        arrange: tables =>
          deleteRecords(tables.pioneerEnrolments, enrolment => enrolment.personId !== publisherId),
      },
    );

    expect(screen.getByRole('button', { name: 'Ana Ribeiro' })).toHaveTextContent(/of 600 hours/);
  });
});

describe('PioneerEnrolments', () => {
  it('enrols a regular pioneer without an end and with the usual goal', async () => {
    const { server } = await renderScreen('PioneerEnrolments', { personId: elderId });

    await pressButton('Add pioneer service');
    await pressButton(/^Category/);
    await pressControl('radio', 'Regular pioneer');
    await pressButton('Save');

    expect(listEnrolments(server.tables, elderId)).toMatchObject([
      { startMonth: '2027-01', endMonth: null, monthlyGoal: 50 },
    ]);
  });

  it('deletes an enrolment after a confirmation', async () => {
    const { server } = await renderScreen('PioneerEnrolments', { personId: publisherId });

    await pressButton(/Regular pioneer/);
    await pressButton('Delete pioneer service');
    await pressButton('Delete');

    expect(listEnrolments(server.tables, publisherId)).toMatchObject([{ category: 'auxiliary' }]);
  });
});

describe('EnrolmentForm', () => {
  it('shows a first month that precedes the selectable months', async () => {
    const enrolment = buildEnrolment(elderId, '2017-09');

    await renderScreen(
      'EnrolmentForm',
      { personId: elderId, enrolmentId: enrolment.id },
      { arrange: tables => putRecords(tables.pioneerEnrolments, [enrolment]) },
    );

    expect(screen.getByRole('button', { name: 'First month: September 2017' })).toBeOnTheScreen();
  });

  it('rejects months that overlap another enrolment', async () => {
    await renderScreen('EnrolmentForm', { personId: publisherId });

    await pressButton('Save');

    expect(screen.getByText(/These months overlap/)).toBeOnTheScreen();
  });
});

describe('Attendance', () => {
  it('shows a count after it is entered', async () => {
    await renderScreen('Attendance', { month: '2027-01' });

    await pressButton(/Missing/);
    await typeInto('In person', '120');
    await typeInto('Online (optional)', '3');
    await pressButton('Save');

    expect(screen.getByText('120 in person · 3 online')).toBeOnTheScreen();
  });

  it('is read-only in a locked month', async () => {
    await renderScreen('Attendance', { month: '2026-11' });

    expect(screen.getAllByText('Weekend').length).toBeGreaterThan(0);
    expect(screen.queryByRole('button', { name: /Weekend/ })).toBeNull();
  });
});

describe('AttendanceForm', () => {
  it('adds up both counts', async () => {
    await renderScreen('AttendanceForm', { date: '2027-01-10', kind: 'weekend' });

    await typeInto('In person', '120');
    await pressButton('Increase: Online (optional)');

    expect(screen.getByText('121')).toBeOnTheScreen();
  });

  it('requires the count in person', async () => {
    await renderScreen('AttendanceForm', { date: '2027-01-10', kind: 'weekend' });

    await pressButton('Save');

    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  });
});
