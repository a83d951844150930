import { randomUUID } from 'node:crypto';

import { seedCongregation, type SeededLogin } from '../../dev/seed';
import { generateDemoCongregation } from '../../src/features/demo/demoCongregation';
import type { Phone } from './Phone';
import { API_URL } from './ports';

export async function openReports(phone: Phone): Promise<Phone> {
  await phone.openTab('Reports');
  return phone;
}

/** Seeds a congregation as of `now`. Returns a function that opens a role's Reports tab at that time. */
export async function seedAt(
  now: string,
  openPhone: (login?: SeededLogin) => Promise<Phone>,
): Promise<(role: SeededLogin['role']) => Promise<Phone>> {
  const { tables } = generateDemoCongregation({ now: Date.parse(now), congregationId: randomUUID() });
  const logins = await seedCongregation(API_URL, { tables, congregationCode: randomUUID(), now });
  return async role => {
    const phone = await openPhone(logins.find(login => login.role === role));
    await phone.setTime(now);
    await phone.page.reload();
    return openReports(phone);
  };
}
