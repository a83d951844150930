import { requireAdmin } from '../../navigation/screenGuards';
import { AccessListScreen } from './AccessListScreen';
import { AdministrationScreen } from './AdministrationScreen';
import { AuditLogScreen } from './AuditLogScreen';
import { CongregationFormScreen } from './CongregationFormScreen';
import { DeleteCongregationScreen } from './DeleteCongregationScreen';
import { ExportDataScreen } from './ExportDataScreen';
import { PersonAccessScreen } from './PersonAccessScreen';
import { NewRecoveryCodesScreen, ReplaceAuthenticatorScreen } from './ReplacementScreens';
import { SecondFactorScreen } from './SecondFactorScreen';

export const screens = {
  Administration: () => requireAdmin(AdministrationScreen),
  AccessList: () => requireAdmin(AccessListScreen),
  PersonAccess: () => requireAdmin(PersonAccessScreen),
  SecondFactor: () => requireAdmin(SecondFactorScreen),
  AuditLog: () => requireAdmin(AuditLogScreen),
  ExportData: () => requireAdmin(ExportDataScreen),
};

export const forms = {
  CongregationForm: () => requireAdmin(CongregationFormScreen),
  DeleteCongregation: () => requireAdmin(DeleteCongregationScreen),
  NewRecoveryCodes: () => requireAdmin(NewRecoveryCodesScreen),
  ReplaceAuthenticator: () => requireAdmin(ReplaceAuthenticatorScreen),
};
