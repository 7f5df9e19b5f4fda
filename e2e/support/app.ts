import { test as base, expect } from '@playwright/test';

export { expect };

/** Every journey fails on a console error, and no request can reach a host other than loopback. */
export const test = base.extend({
  /** Patterns of the errors that a journey provokes on purpose. */
  expectedErrors: [/$^/, { option: true }],

  page: async ({ page, context, expectedErrors }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await context.route(/^https?:\/\/(?!127\.0\.0\.1[:/])/, (route) => route.abort());
    await use(page);
    expect(errors.filter((message) => !expectedErrors.test(message))).toEqual([]);
  },
});

/** Stores entries, such as `{ settings: {…} }`, before the first launch. Later reloads keep what the app saved. */
export function seed(page, entries) {
  return page.addInitScript((entries) => {
    if (localStorage.length > 0) return;
    for (const [key, data] of Object.entries(entries)) localStorage.setItem(`0/${key}`, JSON.stringify({ v: 1, data }));
  }, entries);
}

/** The data saved under a key, or undefined. */
export function saved(page, key) {
  return page.evaluate((key) => {
    const stored = Object.keys(localStorage).find((name) => name.replace(/^\d+\//, '') === key);
    return stored && JSON.parse(localStorage.getItem(stored)).data;
  }, key);
}
