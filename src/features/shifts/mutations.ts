import { buildRequest } from '../../api/request';
import type { Locale } from '../../i18n';
import { deriveId } from '../../lib/ids';
import type { MutationDefinition } from '../../sync/mutation';
import { deleteRecords, findRecord, type Tables } from '../../sync/tables';
import { getPersonName } from '../people/selectors';
import { listAffectedSlots } from './shiftRules';
import { describeSlot } from './shiftText';
import { applySlotInput, buildNewSlots, type NewSlot, type SlotInput } from './slotEdits';

interface SlotScope {
  slotId: string;
  includesFollowing: boolean;
}

export interface SignupPayload {
  slotId: string;
  personId: string;
}

function describeStoredSlot(slotId: string, locale: Locale, tables: Tables): string {
  const slot = findRecord(tables.shiftSlots, slotId);
  return slot ? describeSlot(slot, locale) : locale.t('shifts.cancelled');
}

function describeSignup(
  { slotId, personId }: SignupPayload,
  locale: Locale,
  tables: Tables,
): Record<string, string> {
  return {
    name: getPersonName(tables.people, personId, locale),
    shift: describeStoredSlot(slotId, locale, tables),
  };
}

export const createShift: MutationDefinition<NewSlot> = {
  type: 'shifts/createShift',
  buildRequest: body => buildRequest('post', '/shifts', { body }),
  apply(tables, values) {
    for (const slot of buildNewSlots(values)) {
      tables.shiftSlots[slot.id] ??= slot;
    }
  },
  getRecordIds: values => buildNewSlots(values).map(slot => slot.id),
  describe: (values, locale) => locale.t('shifts.edits.create', { shift: describeSlot(values, locale) }),
};

export const updateShift: MutationDefinition<SlotScope & { values: SlotInput }> = {
  type: 'shifts/updateShift',
  buildRequest: ({ slotId, includesFollowing, values }) =>
    buildRequest('put', '/shifts/{slot_id}', {
      path: { slot_id: slotId },
      query: { includesFollowing },
      body: values,
    }),
  apply(tables, { slotId, includesFollowing, values }) {
    const slot = findRecord(tables.shiftSlots, slotId);
    if (slot) {
      applySlotInput(tables, slot, values, includesFollowing);
    }
  },
  getRecordIds: ({ slotId }) => [slotId],
  describe: ({ values }, locale) => locale.t('shifts.edits.update', { shift: describeSlot(values, locale) }),
  describeCurrent: ({ slotId }, locale, tables) => describeStoredSlot(slotId, locale, tables),
};

/** `description` names the slot, which the reducer deletes, in the list of unsent edits. */
export const cancelShift: MutationDefinition<SlotScope & { description: string }> = {
  type: 'shifts/cancelShift',
  buildRequest: ({ slotId, includesFollowing }) =>
    buildRequest('delete', '/shifts/{slot_id}', { path: { slot_id: slotId }, query: { includesFollowing } }),
  apply(tables, { slotId, includesFollowing }) {
    const slot = findRecord(tables.shiftSlots, slotId);
    const slotIds = new Set(
      slot && listAffectedSlots(tables.shiftSlots, slot, includesFollowing).map(({ id }) => id),
    );
    deleteRecords(tables.shiftSignups, signup => slotIds.has(signup.slotId));
    deleteRecords(tables.shiftSlots, ({ id }) => slotIds.has(id));
  },
  getRecordIds: ({ slotId }) => [slotId],
  describe: ({ description }, { t }) => t('shifts.edits.cancel', { shift: description }),
};

export const addSignup: MutationDefinition<SignupPayload> = {
  type: 'shifts/addSignup',
  buildRequest: ({ slotId, personId }) =>
    buildRequest('post', '/shifts/{slot_id}/signups', { path: { slot_id: slotId }, body: { personId } }),
  apply(tables, { slotId, personId }, { createdAt }) {
    const slot = findRecord(tables.shiftSlots, slotId);
    const id = deriveId(slotId, personId);
    if (slot) {
      tables.shiftSignups[id] ??= { id, date: slot.date, slotId, personId, createdAt };
    }
  },
  getRecordIds: ({ slotId }) => [slotId],
  describe: (payload, locale, tables) =>
    locale.t('shifts.edits.addSignup', describeSignup(payload, locale, tables)),
};

export const removeSignup: MutationDefinition<SignupPayload> = {
  type: 'shifts/removeSignup',
  buildRequest: ({ slotId, personId }) =>
    buildRequest('delete', '/shifts/{slot_id}/signups/{person_id}', {
      path: { slot_id: slotId, person_id: personId },
    }),
  apply(tables, { slotId, personId }) {
    delete tables.shiftSignups[deriveId(slotId, personId)];
  },
  getRecordIds: ({ slotId }) => [slotId],
  describe: (payload, locale, tables) =>
    locale.t('shifts.edits.removeSignup', describeSignup(payload, locale, tables)),
};
