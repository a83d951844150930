import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

function escapePattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** One installation of the app, driven as its user would. Only what is on screen can be found. */
export class Phone {
  constructor(readonly page: Page) {}

  /** A string matches the start of the accessible name, since a row's name continues with its subtitle. */
  getControl(role: Role, name: Name): Locator {
    const pattern = typeof name === 'string' ? new RegExp(`^${escapePattern(name)}(?!\\w)`) : name;
    return this.page.getByRole(role, { name: pattern }).first();
  }

  getText(text: Name): Locator {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .first();
  }

  async press(name: Name, role: Role = 'button'): Promise<void> {
    await this.getControl(role, name).click();
  }

  async fill(label: Name, text: string): Promise<void> {
    await this.getControl('textbox', label).or(this.getControl('searchbox', label)).fill(text);
  }

  /** Opens a date or time field and picks `value`. */
  async pickDateTime(label: Name, value: string): Promise<void> {
    await this.press(label);
    await this.page.getByLabel('Picker').fill(value);
    await this.page.getByRole('dialog').last().getByRole('button').last().click();
  }

  /** `name` is the tab's label. */
  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tablist').last().getByRole('tab', { name, exact: true }).click();
  }

  /** Cuts or restores the connection to the API. The app itself stays installed, so it can be reloaded. */
  async setOffline(isOffline: boolean): Promise<void> {
    await (isOffline ? this.page.route('**/api/**', route => route.abort()) : this.page.unroute('**/api/**'));
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  /** Waits until the server has every queued edit, and this phone has the server's data. */
  async synchronize(): Promise<void> {
    const getManifest = (): Promise<string | null> =>
      this.page.evaluate(() => localStorage.getItem('cache/manifest'));
    const previousManifest = await getManifest();
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
    await expect.poll(getManifest).not.toBe(previousManifest);
    await expect
      .poll(() =>
        this.page.evaluate(() =>
          JSON.parse(localStorage.getItem('queue') ?? '{}').value?.mutations.some(
            ({ error }: { error?: object }) => !error,
          ),
        ),
      )
      .toBeFalsy();
  }

  /** Moves the clock of this phone, and of the server for this phone's requests. */
  async setTime(isoTime: string): Promise<void> {
    await this.page.context().setExtraHTTPHeaders({ 'X-Dev-Now': isoTime });
    await this.page.clock.setSystemTime(isoTime);
  }
}
