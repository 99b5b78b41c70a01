import { sampleBackup } from '../../dev/sampleData';
import { expect, test } from './support/fixtures';

const backup = sampleBackup({ records: 2000, people: 2000, seed: 3, lastYear: 2025 });
/** The status bar and a Japanese keyboard with its candidate row, on the smallest iPhone. */
const KEYBOARD = 20 + 260;

const CASES = {
  'at 320 × 568 with the keyboard up': { width: 320, height: 568, covered: KEYBOARD },
  'at 390 × 844 with 200% text': { width: 390, height: 844, covered: 0, textScale: '200%' },
};

for (const [name, { width, height, covered, textScale }] of Object.entries(CASES)) {
  test(`${name}, the name field, a row and Save stay in reach`, async ({ phone, page }) => {
    await page.setViewportSize({ width, height });
    await phone.open({ backup, textScale });
    await phone.tap('Bulk entry');
    await phone.field('Add name').focus();
    await page.setViewportSize({ width, height: height - covered });
    await phone.addNames('Ann');
    for (const control of [phone.field('Add name'), phone.person('Ann'), phone.button('Save')]) {
      await expect(control).toBeInViewport({ ratio: 1 });
    }
    await expect(phone.button('Show the gift: Oseibo 2026 · no item yet')).toBeInViewport();
    await phone.tap('Save');
    await page.setViewportSize({ width, height });
    await expect(phone.text('Enter the item.')).toBeInViewport();
  });
}

test('among 2,000 people, few rows are drawn and a tick redraws one', async ({ phone, page }) => {
  // React reports each commit to this hook, as it does to its own developer tools.
  await page.addInitScript(() => {
    const seen = new WeakSet();
    window.redrawn = new Set();
    function visit(fiber) {
      for (; fiber; fiber = fiber.sibling) {
        const props = fiber.memoizedProps;
        if (props?.role === 'checkbox' && !seen.has(props)) {
          seen.add(props);
          window.redrawn.add(props['aria-label']);
        }
        visit(fiber.child);
      }
    }
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      renderers: new Map(),
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_, root) => visit(root.current),
    };
  });
  await phone.open({ backup });
  await phone.tap('Bulk entry');
  const takeRedrawn = () => page.evaluate(() => [[...window.redrawn], window.redrawn.clear()][0]);
  await expect.poll(takeRedrawn, { intervals: [1000] }).toEqual([]);
  expect(await phone.role('checkbox').count()).toBeLessThan(60);
  const row = phone.role('checkbox').first();
  await phone.tap(row);
  await expect(phone.text('1 person')).toBeVisible();
  expect(await takeRedrawn()).toEqual([await row.getAttribute('aria-label')]);
});
