import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { SCREEN_STATES, showState } from './support/screenStates';

/** Runs in the page. Returns the visible text that overflows its own box or the screen. */
function findClippedText() {
  return [
    ...document.querySelectorAll<HTMLElement>(
      '[dir="auto"]:not(input), input[inputmode="numeric"]',
    ),
  ]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return element.scrollWidth > element.clientWidth + 1 || left < 0 || right > window.innerWidth;
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

test.describe('has no serious axe violation', () => {
  for (const state of SCREEN_STATES) {
    test(state.name, async ({ page }) => {
      await showState(page, state);

      const { violations } = await new AxeBuilder({ page }).analyze();

      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
      expect(seriousViolations).toEqual([]);
    });
  }
});

test.describe('clips no text horizontally at 320 wide with 1.5× text', () => {
  test.use({ viewport: { width: 320, height: 740 } });

  for (const state of SCREEN_STATES) {
    test(state.name, async ({ page }) => {
      await showState(page, state, 'large-text');

      expect(await page.evaluate(findClippedText)).toEqual([]);
    });
  }
});
