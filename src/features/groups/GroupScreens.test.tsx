import { screen } from '@testing-library/react-native';

import { deleteRecords } from '../../sync/tables';
import {
  getTestCongregation,
  pressButton,
  pressControl,
  renderScreen,
  typeInto,
} from '../../testing/renderScreen';
import { getPersonId } from '../../testing/people';

const [north, oldTown] = Object.values(getTestCongregation().tables.groups);

describe('Groups', () => {
  it('prints the group list', async () => {
    const { platform } = await renderScreen('Groups');

    await pressButton('Print the group list');
    await pressButton('Print');

    expect(platform.createPdf).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining('Ana Ribeiro') }),
    );
  });

  it('offers to add the first group', async () => {
    await renderScreen('Groups', undefined, { arrange: tables => deleteRecords(tables.groups, () => true) });

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });
});

describe('GroupForm', () => {
  it('moves the overseer of a new group out of their previous office', async () => {
    const { server } = await renderScreen('GroupForm', {});

    await typeInto('Name', 'Hillside');
    await pressButton(/^Overseer/);
    await pressControl('radio', /^Daniel Okafor/);
    await pressButton('Save');

    const groups = Object.values(server.tables.groups).filter(group => group.overseerId === north.overseerId);
    expect(groups.map(group => group.name)).toEqual(['Hillside']);
  });

  it('refuses the name of another group', async () => {
    await renderScreen('GroupForm', { groupId: north.id });

    await typeInto('Name', 'old town');
    await pressButton('Save');

    expect(screen.getByText('Another group has this name.')).toBeOnTheScreen();
  });
});

describe('Group', () => {
  it('moves several members at once', async () => {
    const { server } = await renderScreen('Group', { groupId: north.id });

    await pressButton('Move members');
    await pressControl('checkbox', /Karim Haddad/);
    await pressControl('checkbox', /Nadia Haddad/);
    await pressButton('Move 2 people…');
    await pressControl('radio', 'Old Town');

    const groupIds = ['Karim Haddad', 'Nadia Haddad'].map(
      name => server.tables.people[getPersonId(name)].groupId,
    );
    expect(groupIds).toEqual([oldTown.id, oldTown.id]);
  });

  it('leaves the members of a deleted group without a group', async () => {
    const { server, viewerId } = await renderScreen('Group', { groupId: north.id });

    await pressButton('Delete group');
    await pressButton('Delete');

    expect(server.tables.people[viewerId].groupId).toBeNull();
  });
});

describe('MyGroup', () => {
  it('shows a publisher their overseer', async () => {
    await renderScreen('MyGroup', undefined, { viewer: 'publisher' });

    expect(screen.getByText('Erik Lindqvist')).toBeOnTheScreen();
  });

  it('tells someone without a group what to do', async () => {
    await renderScreen('MyGroup', undefined, {
      viewer: 'publisher',
      arrange: (tables, viewerId) => (tables.people[viewerId].groupId = null),
    });

    expect(screen.getByText('Ask an elder to add you to one.')).toBeOnTheScreen();
  });
});
