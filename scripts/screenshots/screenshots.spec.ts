import { copyFile, mkdir } from 'node:fs/promises';
import { expect, test } from '../../test/browser/support/fixtures';
import { SETUPS, tour } from '../../test/browser/support/tour';

const IN_README = { 'en-390': ['home', 'entry', 'ledger-last-year'], 'ja-390': ['copy'] };

for (const [name, setup] of Object.entries(SETUPS)) {
  test(`pictures of ${name}`, async ({ phone, page }) => {
    const pathOf = screen => `build/screenshots/${name}/${screen}.png`;
    await tour(phone, setup, async screen => {
      // Lets the pressed look and any fold settle.
      await page.waitForTimeout(150);
      expect(await page.screenshot({ path: pathOf(screen) })).not.toHaveLength(0);
    });
    await mkdir('docs/screenshots', { recursive: true });
    for (const screen of IN_README[name] ?? []) {
      await copyFile(pathOf(screen), `docs/screenshots/${screen}.png`);
    }
  });
}
