import { getLocale } from '../../src/i18n';
import type { Phone } from './Phone';

const ENGLISH = getLocale('en').t;

export async function openPlanner(phone: Phone, t = ENGLISH): Promise<void> {
  await phone.openTab(t('common.tabs.Schedules'));
  await phone.press(t('common.moreActions'));
  await phone.press(t('planning.planner.title'));
}

/** Opens a tab of the Schedules screen, `weekCount` weeks after the week that it showed. */
export async function openWeek(phone: Phone, tabName: string, weekCount: number, t = ENGLISH): Promise<void> {
  await phone.openTab(t('common.tabs.Schedules'));
  await phone.press(tabName, 'tab');
  for (let step = 0; step < weekCount; step += 1) {
    await phone.press(t('common.next.week'));
  }
}
