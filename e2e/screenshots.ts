import { test } from '@playwright/test';

import { SCREEN_STATES, showState } from './support/screenStates';

const DEVICES = [
  { name: '320x568', width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { name: '360x740', width: 360, height: 740, insets: { top: 24, bottom: 24 } },
  { name: '390x844', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { name: '768x1024', width: 768, height: 1024, insets: { top: 24, bottom: 20 } },
  {
    name: 'large-text',
    width: 360,
    height: 740,
    insets: { top: 24, bottom: 24 },
    scenario: 'large-text',
  },
];

for (const { name, width, height, insets, scenario } of DEVICES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(`${name} ${colorScheme}`, () => {
      test.use({ viewport: { width, height }, colorScheme, deviceScaleFactor: 2 });

      for (const state of SCREEN_STATES) {
        test(state.name, async ({ page, context }) => {
          const devTools = await context.newCDPSession(page);
          await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await page.clock.setSystemTime('2027-01-08T21:41:00+05:30');

          await showState(page, state, scenario);
          await page.screenshot({ path: `screenshots/${name}-${colorScheme}/${state.name}.png` });
        });
      }
    });
  }
}
