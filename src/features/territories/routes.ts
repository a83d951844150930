import { TerritoryAssignFormScreen } from './TerritoryAssignFormScreen';
import { TerritoryFormScreen } from './TerritoryFormScreen';
import { TerritoryImportScreen } from './TerritoryImportScreen';
import { TerritoryMapScreen } from './TerritoryMapScreen';
import { TerritoryScreen } from './TerritoryScreen';

export const screens = { Territory: () => TerritoryScreen, TerritoryMap: () => TerritoryMapScreen };
export const forms = {
  TerritoryForm: () => TerritoryFormScreen,
  TerritoryAssignForm: () => TerritoryAssignFormScreen,
  TerritoryImport: () => TerritoryImportScreen,
};
