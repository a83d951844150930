import { MeetingSettingsScreen } from './MeetingSettingsScreen';
import { PartFormScreen } from './PartFormScreen';
import { PartOrderScreen } from './PartOrderScreen';
import { PasteProgrammeScreen } from './PasteProgrammeScreen';
import { PublicTalksScreen } from './PublicTalksScreen';

export const screens = { PublicTalks: () => PublicTalksScreen };
export const forms = {
  MeetingSettings: () => MeetingSettingsScreen,
  PartForm: () => PartFormScreen,
  PartOrder: () => PartOrderScreen,
  PasteProgramme: () => PasteProgrammeScreen,
};
