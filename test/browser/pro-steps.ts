import type { Locator } from '@playwright/test';
import type { App } from './app';

export function getPaywall(app: App): Locator {
  return app.page.getByRole('dialog', { name: 'Bike Computer Pro' });
}

export async function openPaywall(app: App): Promise<void> {
  await app.tab('Settings').click();
  await app.button('Upgrade to Pro').click();
  await getPaywall(app).waitFor();
}

export function getAutoSegmentOption(app: App, name: 'Off' | 'Distance' | 'Time'): Locator {
  return app.screen.getByRole('radiogroup', { name: 'Auto-segments' }).getByRole('radio', { name });
}
