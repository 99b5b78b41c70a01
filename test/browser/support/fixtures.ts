import { test as base, expect } from '@playwright/test';
import { Phone } from './Phone';

/** Every test also fails on an error in the console, and on a request to any other origin. */
export const test = base.extend({
  faults: async ({}, provide) => {
    const faults = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },

  watch: async ({ baseURL, faults }, provide) => {
    const isForeign = url => new URL(url).host !== new URL(baseURL).host;
    await provide(async page => {
      page.on('console', message => message.type() === 'error' && faults.push(message.text()));
      page.on('pageerror', error => faults.push(error.message));
      page.on('websocket', socket => isForeign(socket.url()) && faults.push(socket.url()));
      await page.context().route(isForeign, route => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      });
      return new Phone(page);
    });
  },

  phone: async ({ page, watch }, provide) => provide(await watch(page)),

  /** A second, fresh browser profile. */
  newPhone: async ({ browser, watch }, provide) => {
    const context = await browser.newContext();
    await provide(await watch(await context.newPage()));
    await context.close();
  },
});

export { expect };
