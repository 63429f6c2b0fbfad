import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import type { Translate } from '@/i18n/createTranslate';
import type { TranslationKey } from '@/i18n/translations';
import type { TabRouteName } from '@/navigation/routes';
import type { Preferences } from '@/types/preferences';
import type { JournalContents } from '@dev/insertJournalContents';
import {
  buildSignedInStorage,
  createTestSession,
  getTestApiUrl,
  type TestAccountOptions,
} from '@tests/support/devApi';

interface SignedInOptions {
  account?: TestAccountOptions;
  journal?: Partial<JournalContents>;
}

/** Drives the browser preview by translation key, so one script runs in every language. */
export class PreviewApp {
  constructor(
    private readonly page: Page,
    private readonly t: Translate,
    private readonly preferences: Partial<Preferences>,
  ) {}

  /** Opens a fresh install. `storage` is written to localStorage once, not again on reload. */
  async openApp(storage: Record<string, string> = {}) {
    await this.page.addInitScript(
      (entries) => {
        if (localStorage.length === 0) {
          Object.assign(localStorage, entries);
        }
      },
      { apiUrl: getTestApiUrl(), ...storage },
    );
    await this.page.goto('/');
  }

  /** Opens the app on its first tab, for a new account that has consented to AI requests. */
  async openSignedInApp({ account, journal = {} }: SignedInOptions = {}) {
    const session = await createTestSession(account);
    const settings = { aiConsentProvider: session.account.modelProviderName, ...journal.settings };
    await this.openApp({
      ...buildSignedInStorage(session, this.preferences),
      journalSeed: JSON.stringify({ ...journal, settings }),
    });
    await this.page.getByRole('tablist').waitFor();
    return session;
  }

  async openTab(name: TabRouteName) {
    await this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) }).click();
  }

  async pressButton(...label: Parameters<Translate>) {
    await this.page.getByRole('button', { name: this.t(...label), exact: true }).click();
  }

  async enterText(labelKey: TranslationKey, text: string) {
    await this.page.getByRole('textbox', { name: this.t(labelKey), exact: true }).fill(text);
  }

  /** Saves build/screenshots/<name>.<variant>.png and checks the screen with axe. */
  async captureScreen(name: string) {
    const variant = test.info().project.name.replace('screenshots-', '');
    // A scroll event arrives with the next frame, and what it changes renders in the one after.
    await this.page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
    await this.page.screenshot({ path: `build/screenshots/${name}.${variant}.png` });

    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      // Both rules concern a browser's Tab key, which a phone does not have.
      .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(seriousViolations, `axe violations on ${name}`).toEqual([]);
  }
}
