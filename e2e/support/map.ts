import { expect, type Locator, type Page } from '@playwright/test';
import type { TestServer } from '../../server/src/testing/running';

export const mapOf = (page: Page): Locator => page.getByRole('group', { name: /^(Map|Karte)$/ });

/** Markers and clusters, by their label. */
export const markers = (page: Page, name: string | RegExp = /, \d+ /): Locator =>
  mapOf(page).getByRole('button', { name });

/** Waits until the sheet can be dragged. */
export const sheetReady = (page: Page): Promise<void> => expect(page.getByTestId('sheet')).toBeVisible();

/** Where an element is, once it has stopped moving. */
export async function restingBox(element: Locator) {
  await (await element.elementHandle())!.waitForElementState('stable');
  return (await element.boundingBox())!;
}

export async function drag(page: Page, from: [number, number], to: [number, number]): Promise<void> {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 12 });
  await page.mouse.up();
}

/** Browser options for a device at the centre of a postcode. */
export async function locatedAt(server: TestServer, code = '50667') {
  const { geo } = await server.guest.ok('getPostcode', { params: { code } });
  return { permissions: ['geolocation'], geolocation: { latitude: geo.lat, longitude: geo.lng } };
}
