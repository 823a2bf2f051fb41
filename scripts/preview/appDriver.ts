import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/models/language';
import type { TabName } from '@/navigation/routes';

/** Operates the preview as a rider would. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    language: Language = 'en',
  ) {
    this.t = createI18n(language).t;
  }

  async openTab(tabName: TabName): Promise<void> {
    await this.page.getByTestId(`tab-${tabName}`).click();
  }

  /** Presses the first control whose accessible name contains `name`. */
  async pressControl(role: 'button' | 'checkbox' | 'radio', name: string): Promise<void> {
    await this.page.getByRole(role, { name }).first().click();
  }

  async typeSearch(query: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(query);
  }

  async pickStation(name: string): Promise<void> {
    await this.typeSearch(name);
    await this.page.getByRole('searchbox').press('Enter');
  }

  async planRoute(originName: string, destinationName: string): Promise<void> {
    await this.openTab('Route');
    await this.page.getByTestId('origin-field').click();
    await this.pickStation(originName);
    await this.page.getByTestId('destination-field').click();
    await this.pickStation(destinationName);
  }
}
