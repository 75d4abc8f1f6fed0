import type { TFunction } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';
import type { Profile } from '@kervan/domain/accounts/profile';
import { i18n } from '../../src/i18n';
import { addLogin, TEST_PASSWORD, type Login } from '../samples/logins';
import type { Admin } from '../stack/admin';
import { addressOf, testStack } from '../stack/stacks';
import { findFlaws, hiddenHeight, scaleText } from './inPage';
import type { Look } from './looks';

const ANIMATIONS_END = 700;
const TALLEST_PICTURE = 4000;
const CONTROL_ROLES = ['radio', 'switch', 'checkbox', 'tab', 'link'] as const;

/** Walks through some screens, from a fresh start as a guest. */
export type Tour = (visit: Visit) => Promise<void>;

/** The preview in one look, and the means to use it and picture it. */
export class Visit {
  readonly t: TFunction;
  /** What went wrong on the pictured screens. */
  readonly flaws: string[] = [];

  private constructor(
    readonly page: Page,
    readonly admin: Admin,
    private readonly look: Look,
    private readonly folder: string,
  ) {
    this.t = i18n.getFixedT(look.language);
    page.on('pageerror', error => this.flaws.push(`Uncaught: ${error.stack}`));
    page.on(
      'console',
      message =>
        /^\w[^\n]* failed:/.test(message.text()) &&
        this.flaws.push(message.text()),
    );
  }

  static async start(
    browser: Browser,
    admin: Admin,
    look: Look,
    folder: string,
  ): Promise<Visit> {
    const { language: locale, colorScheme, viewport } = look;
    const page = await browser.newPage({
      locale,
      colorScheme,
      viewport,
      deviceScaleFactor: 1.5,
      timezoneId: 'Europe/Berlin',
    });
    const visit = new Visit(page, admin, look, folder);
    await page.goto(addressOf(testStack, 'preview'));
    return visit;
  }

  control(name: string | RegExp): Locator {
    const named = { name, exact: true };
    return CONTROL_ROLES.reduce(
      (any, role) => any.or(this.page.getByRole(role, named)),
      this.page.getByRole('button', named),
    );
  }

  tap(name: string | RegExp): Promise<void> {
    return this.control(name).last().click();
  }

  fill(label: string, text: string): Promise<void> {
    return this.page
      .getByRole('textbox', { name: label, exact: true })
      .last()
      .fill(text);
  }

  see(text: string | RegExp): Promise<void> {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .first()
      .waitFor();
  }

  /** Presses one of the buttons that stand beside the preview in a wide window. */
  devAction(label: string): Promise<void> {
    return this.page
      .locator('#controls')
      .getByText(label, { exact: true })
      .dispatchEvent('click');
  }

  /** Signs in as a new driver, from any tab, and returns to it. */
  async signIn(profile: Partial<Profile> = {}): Promise<Login> {
    const { t } = this;
    const login = await addLogin(
      this.admin,
      `${Date.now().toString(36)}@kervan.example`,
      { displayName: 'Test driver', ...profile },
    );
    await this.tap(t('account.profile'));
    await this.tap(t('account.signIn'));
    await this.fill(t('account.email'), login.email);
    await this.tap(t('account.usePassword'));
    await this.fill(t('account.password'), TEST_PASSWORD);
    await this.tap(t('account.continue'));
    await this.control(t('account.signOut')).waitFor();
    await this.tap(t('common.back'));
    return login;
  }

  /** Saves the screen. With `whole`, it also saves all that scrolls, as NAME-whole. */
  async shot(name: string, { whole = false } = {}): Promise<void> {
    await this.save(name);
    if (whole) {
      const { width, height } = this.look.viewport;
      const needed = height + (await this.page.evaluate(hiddenHeight));
      await this.page.setViewportSize({
        width,
        height: Math.min(needed, TALLEST_PICTURE),
      });
      await this.save(`${name}-whole`);
      await this.page.setViewportSize({ width, height });
    }
  }

  private async save(name: string): Promise<void> {
    await this.page.mouse.move(0, 0);
    await this.page.waitForTimeout(ANIMATIONS_END);
    if (this.look.textScale !== 1) {
      await this.page.evaluate(scaleText, this.look.textScale);
      await this.page.waitForTimeout(ANIMATIONS_END);
    }
    await this.page.screenshot({ path: `${this.folder}/${name}.png` });
    this.flaws.push(
      ...(await this.page.evaluate(findFlaws)).map(flaw => `${name}: ${flaw}`),
    );
  }
}
