import { GroupFormScreen } from './GroupFormScreen';
import { GroupScreen } from './GroupScreen';
import { GroupsScreen } from './GroupsScreen';
import { MyGroupScreen } from './MyGroupScreen';

export const screens = { Groups: () => GroupsScreen, Group: () => GroupScreen, MyGroup: () => MyGroupScreen };
export const forms = { GroupForm: () => GroupFormScreen };
