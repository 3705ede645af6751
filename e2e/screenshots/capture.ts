import AxeBuilder from '@axe-core/playwright';

import { test as base, expect } from '@/e2e/support/fixtures';

/** The insets of an iPhone with a notch, and of a small one without. */
const NOTCH_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0 };
const SETTLE_DELAY_MS = 400;

export const SEEDED_ADMIN = 'dana@harborline.example';
export const LONG_MERCHANT_NAME = 'Northeastern Consolidated Refrigeration & Air Conditioning Co';

/** `capture(name)` writes screenshots/<theme>-<width>/<name>.png and runs axe on the screen. */
export const test = base.extend<{ capture(name: string): Promise<void> }>({
  capture: async ({ page, viewport }, provide, { project }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: viewport!.width > 320 ? NOTCH_INSETS : STATUS_BAR_INSETS,
    });
    await provide(async (name) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `${project.name.replace('-', '/')}/${name}.png` });
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
      );
      expect.soft(findings, `axe violations on ${name}`).toEqual([]);
    });
  },
});

export { expect };
