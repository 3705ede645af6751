import { test as base, expect } from '@playwright/test';

import { TestWorkspace } from './api';

/** Chromium itself logs each failed request, and tests cause those on purpose. */
const NETWORK_LOG = /Failed to load resource|WebSocket (connection|is closed)/;

export const test = base.extend<{ workspace: TestWorkspace; consoleCheck: void }>({
  workspace: async ({ baseURL }, provide) => provide(await TestWorkspace.create(baseURL!)),

  consoleCheck: [
    async ({ page }, provide) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type());
        if (isProblem && !NETWORK_LOG.test(message.text())) problems.push(message.text());
      });
      await provide();
      expect(problems, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
