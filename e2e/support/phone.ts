import { expect, type Locator, type Page } from '@playwright/test';
import { expectAccessible } from './accessibility.ts';

type Name = string | RegExp;

interface CaptureOptions {
  isLoading?: boolean;
  /** Scrolled into view at each size. */
  subject?: Locator;
}

const SCREENSHOT_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** The titles of the screens, sheets and dialogs that this worker's taps have checked. */
const checkedTitles = new Set<string>();

/** The app in one browser context. Its locators match only what is on the current screen. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  async launch(sessionStorageItems: Record<string, string>): Promise<void> {
    await this.page.goto('/payment-return.html');
    await this.page.evaluate(
      (items) =>
        Object.entries(items).forEach(([key, value]) => sessionStorage.setItem(key, value)),
      sessionStorageItems,
    );
    await this.page.goto(`/preview.html?api=${this.apiUrl}`);
    await this.waitForFirstScreen();
  }

  /** Closes and reopens the app, after the cache's throttled write. */
  async restart(): Promise<void> {
    await this.page.waitForTimeout(1500);
    await this.page.reload();
    await this.waitForFirstScreen();
  }

  /** Makes the API unreachable. The preview itself still loads. */
  async goOffline(): Promise<void> {
    await this.page.route(`${this.apiUrl}/**`, (route) => route.abort());
  }

  async goOnline(): Promise<void> {
    await this.page.unroute(`${this.apiUrl}/**`);
  }

  getText(text: Name, options?: { exact: boolean }): Locator {
    const app = this.page.locator('body > div');
    return app.getByText(text, options).filter({ visible: true }).first();
  }

  /** A string matches the start of the accessible name. While a sheet or dialog is open, only its controls match. */
  getControl(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    const pattern =
      typeof name === 'string' ? new RegExp(`^${name.replace(/\W/g, '\\$&')}(?!\\w)`) : name;
    return this.getTopLayer().getByRole(role, { name: pattern }).first();
  }

  getButton(name: Name): Locator {
    return this.getControl('button', name);
  }

  /** The error inside the field whose label is `label`. */
  getFieldError(label: string): Locator {
    return this.getTopLayer().getByText(label, { exact: true }).locator('..').getByRole('alert');
  }

  /** The banner of the latest mail, push or calendar entry. */
  getSystemBanner(): Locator {
    return this.page.locator('#system-banner');
  }

  getHostedForm() {
    return this.page.frameLocator('iframe[title="Payment form"]');
  }

  async tapButton(name: Name): Promise<void> {
    await this.tapControl(this.getButton(name));
  }

  /** A tab of the tab bar or of a segmented control. */
  async tapTab(name: Name): Promise<void> {
    await this.tapControl(this.getControl('tab', name));
  }

  async fillField(label: Name, text: string): Promise<void> {
    await this.getControl('textbox', label).fill(text);
  }

  async selectOption(label: string, option: Name): Promise<void> {
    await this.tapButton(`${label}:`);
    await this.tapControl(this.getControl('radio', option));
  }

  /** `value` is YYYY-MM-DD for a date field and HH:mm for a time field. */
  async pickDateOrTime(label: string, value: string): Promise<void> {
    await this.tapButton(`${label}:`);
    await this.page.locator('input[type="date"], input[type="time"]').fill(value);
    await this.tapButton('Done');
  }

  /** Everything that the app has written to AsyncStorage. */
  readAsyncStorage(): Promise<string> {
    return this.page.evaluate(() => JSON.stringify({ ...localStorage }));
  }

  /** Writes screenshots/<width>/<name>.png at each size, and checks the screen's accessibility. */
  async captureScreen(name: string, { isLoading, subject }: CaptureOptions = {}): Promise<void> {
    if (!isLoading) await expect(this.getControl('progressbar', 'Loading')).toBeHidden();
    await this.getSystemBanner().evaluateAll((banners) => banners.forEach((item) => item.remove()));
    for (const size of SCREENSHOT_SIZES) {
      await this.page.setViewportSize(size);
      await subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await this.page.waitForTimeout(150);
      await this.page.screenshot({ path: `screenshots/${size.width}/${name}.png` });
    }
    await expectAccessible(this.page);
  }

  /** Scrolls the current screen or sheet to its end. */
  async scrollToEnd(): Promise<void> {
    await this.page.mouse.move(195, 500);
    await this.page.mouse.wheel(0, 10_000);
    await this.page.waitForTimeout(300);
  }

  /** The open sheet or dialog, or else the app. */
  private getTopLayer(): Locator {
    return this.page.locator('#root, [aria-modal="true"]').last();
  }

  /** The first tap on a screen, sheet or dialog checks its accessibility. */
  private async tapControl(control: Locator): Promise<void> {
    await control.waitFor();
    const [title = ''] = await this.getTopLayer().getByRole('heading').allTextContents();
    if (!checkedTitles.has(title)) {
      checkedTitles.add(title);
      await expectAccessible(this.page);
    }
    await control.click();
  }

  private async waitForFirstScreen(): Promise<void> {
    await expect(this.page.locator('#root > *').first()).toBeAttached({ timeout: 90_000 });
  }
}
