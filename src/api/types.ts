import type { components } from './schema';

export type Schemas = components['schemas'];

export type Congregation = Schemas['CongregationRecord'];
export type Language = Congregation['language'];
export type Person = Schemas['PersonRecord'];
export type Profile = Schemas['ProfileRecord'];
export type Group = Schemas['GroupRecord'];
export type Role = Schemas['Role'];
export type Right = Schemas['Right'];
export type Eligibility = Schemas['Eligibility'];
export type Meeting = Schemas['MeetingRecord'];
export type MeetingKind = Schemas['MeetingKind'];
export type Part = Schemas['PartRecord'];
export type PartType = Schemas['PartType'];
export type Duty = Schemas['DutyRecord'];
export type ShiftSlot = Schemas['ShiftSlotRecord'];
export type ShiftSignup = Schemas['ShiftSignupRecord'];
