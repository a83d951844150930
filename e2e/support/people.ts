import { getLocale, type Translate } from '../../src/i18n';
import type { DemoCongregation } from '../../src/features/demo/demoCongregation';
import { createEmptyTables } from '../../src/sync/tables';
import type { Phone } from './Phone';

const ENGLISH = getLocale('en').t;

/** Reduces the demo congregation to its admin, as it is right after its creation. */
export function keepOnlyAdmin({ tables, elderId }: DemoCongregation): void {
  Object.assign(tables, createEmptyTables(), {
    congregations: tables.congregations,
    people: { [elderId]: { ...tables.people[elderId], groupId: null } },
    profiles: { [elderId]: tables.profiles[elderId] },
  });
}

export async function openPeople(phone: Phone, t: Translate = ENGLISH): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('people.title'));
}

export async function openGroups(phone: Phone, t: Translate = ENGLISH): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('groups.title'));
}

export async function openPerson(phone: Phone, name: string, t: Translate = ENGLISH): Promise<void> {
  await phone.page.getByRole('searchbox').last().fill(name);
  await phone.press(name);
  await phone.getControl('button', t('people.edit')).waitFor();
}

export async function chooseCsvFile(
  phone: Phone,
  content: string | Buffer,
  t: Translate = ENGLISH,
): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press(t('imports.chooseFile'));
  await (
    await fileChooser
  ).setFiles({ name: 'publishers.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
