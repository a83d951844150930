import type { Phone } from './Phone';

export async function openReports(phone: Phone): Promise<Phone> {
  await phone.openTab('Reports');
  return phone;
}
