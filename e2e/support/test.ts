import { test as baseTest, expect } from '@playwright/test';

/** Fails any test whose page logs an error or requests anything but the preview's own files. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(message.text());
    });
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) problems.push(`Request to ${request.url()}`);
    });

    await runTest(page);

    expect(problems).toEqual([]);
  },
});
