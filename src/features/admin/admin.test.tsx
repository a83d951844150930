import { screen } from '@testing-library/react-native';

import { AppError } from '../../api/errors';
import { getCongregation } from '../../store/selectors';
import {
  getTestCongregation,
  pressButton,
  pressControl,
  renderScreen,
  typeInto,
} from '../../testing/renderScreen';
import { type ResponseStubs, stubResponses } from '../../testing/stubResponses';

const { publisherId, elderId: adminId, tables } = getTestCongregation();
const elderId = Object.values(tables.profiles).find(profile => profile.role === 'elder')!.id;
const PASSKEY = { id: 'key', name: 'Tablet', createdAt: '2027-01-04T09:00:00Z', lastUsedAt: null };

function buildOptions(stubs: ResponseStubs) {
  const status = { recoveryCodeCount: 7, arePasskeysEnabled: true, passkeys: [PASSKEY] };
  return {
    wrapApi: stubResponses({
      'get /auth/second-factor': () => status,
      'post /auth/mfa': jest.fn(),
      ...stubs,
    }),
  };
}

function passSecondStep(): Promise<void> {
  return typeInto('6-digit code', '123456');
}

function buildAuditEntry(id: string, values: object = {}) {
  const createdAt = '2027-01-04T09:00:00Z';
  return { id, action: 'code_issued', authorId: adminId, personId: null, detail: '', createdAt, ...values };
}

it('hides Administration from a publisher', async () => {
  await renderScreen('Administration', undefined, { viewer: 'publisher' });

  expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
});

it('shows the congregation code', async () => {
  await renderScreen('Administration', undefined, {
    arrange: draft => (getCongregation(draft).code = 'R7VK2M'),
  });

  expect(screen.getByText('R7VK2M')).toBeOnTheScreen();
});

it('renames the congregation', async () => {
  const { server } = await renderScreen('Administration');
  await pressButton(/^Congregation details/);

  await typeInto('Congregation name', 'Lakeside');
  await pressButton('Save');

  expect(getCongregation(server.tables).name).toBe('Lakeside');
});

describe('roles and rights', () => {
  it('lists the areas that an elder manages', async () => {
    await renderScreen('AccessList', undefined, {
      arrange: ({ profiles }) => void (profiles[elderId].rights = ['reports', 'schedules']),
    });

    expect(screen.getByText('Schedules, Reports')).toBeOnTheScreen();
  });

  it('removes a right', async () => {
    const { server } = await renderScreen('PersonAccess', { personId: elderId });

    await pressControl('switch', /Territories/);

    expect(server.tables.profiles[elderId].rights).not.toContain('territories');
  });

  it('shows the new code after a promotion', async () => {
    const options = buildOptions({
      [`put /people/${publisherId}/role`]: () => ({ personalCode: '4TQ9HD2A' }),
    });
    await renderScreen('PersonAccess', { personId: publisherId }, options);

    await pressControl('radio', /^Elder/);
    await pressButton('Change role');

    expect(screen.getByText('4TQ9 HD2A')).toBeOnTheScreen();
  });

  it('offers an admin no change to their own access', async () => {
    await renderScreen('PersonAccess', { personId: adminId });

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByText('Erase personal data')).toBeNull();
  });

  it('erases nobody after a wrong code', async () => {
    const erasePerson = jest.fn();
    const options = buildOptions({
      'post /auth/mfa': () =>
        Promise.reject(new AppError('mfa_invalid', '', { status: 403, details: { count: 4 } })),
      [`post /people/${publisherId}/erasure`]: erasePerson,
    });
    await renderScreen('PersonAccess', { personId: publisherId }, options);
    await pressButton(/^Erase personal data/);
    await pressButton('Erase for good');

    await passSecondStep();

    expect(screen.getByText(/4 attempts left/)).toBeOnTheScreen();
    expect(erasePerson).not.toHaveBeenCalled();
  });
});

describe('two-step verification', () => {
  it('shows new recovery codes after the second step', async () => {
    const options = buildOptions({ 'post /auth/recovery-codes': () => ({ recoveryCodes: ['AAAAA-22222'] }) });
    await renderScreen('SecondFactor', undefined, options);
    await pressButton(/^New recovery codes/);
    await pressButton('Continue');

    await passSecondStep();

    expect(screen.getByText('AAAAA-22222')).toBeOnTheScreen();
  });

  it('shows a new setup key for another authenticator', async () => {
    const options = buildOptions({
      'post /auth/totp/enrolment': () => ({ secret: 'JBSWY3DP', uri: 'otpauth:' }),
    });
    await renderScreen('SecondFactor', undefined, options);
    await pressButton(/^Authenticator app/);

    await passSecondStep();

    expect(await screen.findByText('JBSW Y3DP')).toBeOnTheScreen();
  });

  it('removes a passkey after confirmation', async () => {
    const removePasskey = jest.fn();
    await renderScreen(
      'SecondFactor',
      undefined,
      buildOptions({ 'delete /auth/passkeys/key': removePasskey }),
    );

    await pressButton('Remove: Tablet');
    await pressButton('Remove');

    expect(removePasskey).toHaveBeenCalled();
  });

  it('explains that the phone supports no passkeys', async () => {
    await renderScreen('SecondFactor', undefined, {
      ...buildOptions({}),
      platform: { isPasskeySupported: () => false },
    });

    expect(screen.getByText('This phone does not support passkeys.')).toBeOnTheScreen();
  });
});

describe('audit log', () => {
  it('appends the page after the last entry', async () => {
    const listEntries = ({ before }: { before?: string }) =>
      before === 'first'
        ? {
            hasMore: false,
            entries: [buildAuditEntry('second', { action: 'month_locked', detail: '2026-11' })],
          }
        : { hasMore: true, entries: [buildAuditEntry('first')] };
    await renderScreen('AuditLog', undefined, buildOptions({ 'get /audit-entries': listEntries }));

    await pressButton('Show older entries');

    expect(screen.getByText('Personal code issued')).toBeOnTheScreen();
    expect(screen.getByText('November 2026')).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    const listEntries = jest
      .fn()
      .mockRejectedValueOnce(new AppError('network_error', 'No response.'))
      .mockResolvedValue({ hasMore: false, entries: [] });
    await renderScreen('AuditLog', undefined, buildOptions({ 'get /audit-entries': listEntries }));

    await pressButton('Try again');

    expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
  });
});

it('shares an exported CSV file', async () => {
  const options = buildOptions({
    'post /exports': () => ({ files: [{ name: 'groups', rowCount: 1, content: 'id' }] }),
  });
  const { platform } = await renderScreen('ExportData', undefined, options);
  await pressControl('radio', /^CSV/);
  await pressButton('Create export');
  await passSecondStep();

  await pressButton(/^Groups/);

  expect(platform.createTextFile).toHaveBeenCalledWith({
    fileName: 'Riverside groups 2027-01-11.csv',
    mimeType: 'text/csv',
    content: 'id',
  });
});

it('enables the deletion only once the name is typed', async () => {
  await renderScreen('DeleteCongregation');
  expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();

  await typeInto('Congregation name', 'riverside');

  expect(screen.getByRole('button', { name: 'Delete for good' })).toBeEnabled();
});
