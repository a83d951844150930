import { getFullName } from '../src/lib/names';
import type { Tables } from '../src/sync/tables';
import testLogins from './logins.json';

export interface SeededLogin {
  role: string;
  name: string;
  personId: string;
  personalCode: string;
  totpSecret?: string;
  token: string;
}

/** Stores `tables` through the dev server's seeding route, with the logins of `logins.json`. */
export async function seedCongregation(
  apiUrl: string,
  seed: { tables: Tables; congregationCode: string; now?: string },
): Promise<SeededLogin[]> {
  const { tables, congregationCode, now } = seed;
  const logins = testLogins.logins.flatMap(login =>
    Object.values(tables.people)
      .filter(person => getFullName(person) === login.name)
      .map(person => ({ ...login, personId: person.id })),
  );
  const response = await fetch(`${apiUrl}/dev/congregations`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(now && { 'X-Dev-Now': now }) },
    body: JSON.stringify({
      congregationCode,
      tables,
      logins: logins.map(({ personId, personalCode, totpSecret }) => ({
        personId,
        personalCode,
        totpSecret,
      })),
    }),
  });
  if (!response.ok) {
    throw new Error(`Seeding failed with status ${response.status}: ${await response.text()}`);
  }
  const tokens = (await response.json()) as string[];
  return logins.map((login, index) => ({ ...login, token: tokens[index] }));
}
