import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { SETUPS, tour } from './support/tour';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page: words beyond the screen's sides, and controls too small for a thumb. */
function layoutFaults() {
  const inFront = selector =>
    [...document.querySelectorAll(`#phone :is(${selector})`)].filter(
      node => node.offsetParent && !node.closest('[aria-hidden=true]'),
    );
  const scrollsSideways = node =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  const cut = inFront('[dir=auto], input').filter(node => {
    const { left, right } = node.getBoundingClientRect();
    return (left < -0.5 || right > window.innerWidth + 0.5) && !scrollsSideways(node);
  });
  const small = inFront(
    'button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]',
  ).filter(node => Math.min(node.offsetWidth, node.offsetHeight) < 44);
  return [...cut, ...small].map(node => node.ariaLabel ?? node.textContent);
}

test('axe finds no WCAG AA violation on any screen or sheet', async ({ phone, page }) => {
  test.slow();
  await tour(phone, SETUPS['en-390'], async screen => {
    const { violations } = await new AxeBuilder({ page })
      .withTags(WCAG_AA)
      .setLegacyMode()
      .analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(found, screen).toEqual([]);
  });
});

for (const name of ['ja-320-longest', 'en-390-large-text-longest']) {
  test(`${name}: nothing runs off the screen, and every control is 44 points`, async ({
    phone,
    page,
  }) => {
    test.slow();
    await tour(phone, SETUPS[name], async screen => {
      expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
    });
  });
}
