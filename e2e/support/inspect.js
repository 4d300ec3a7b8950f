import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SCREENSHOT_SIZES = [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];

const smallTargets = () =>
  [
    ...document.querySelectorAll(
      'button, a, input, [role=button], [role=link], [role=checkbox], [role=radio], [role=tab], [role=slider]',
    ),
  ]
    .filter((control) => control.offsetParent && !control.closest('[aria-hidden=true]'))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => control.ariaLabel ?? control.textContent);

const fadesEnded = () => document.getAnimations().every(({ playState }) => playState !== 'running');

/**
 * Holds what is on screen to axe-core's serious rules and to 44-point targets.
 * With PLINTH_SCREENSHOTS set to a folder, it also saves the screen there at three sizes.
 */
export async function inspect(page, name) {
  await page.waitForFunction(fadesEnded);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' ')}`);
  expect.soft(serious, `${name}: axe-core`).toEqual([]);
  expect.soft(await page.evaluate(smallTargets), `${name}: targets under 44 points`).toEqual([]);

  const folder = process.env.PLINTH_SCREENSHOTS;
  for (const size of folder ? SCREENSHOT_SIZES : []) {
    await page.setViewportSize(size);
    await page.waitForTimeout(400);
    await page.screenshot({ path: join(folder, `${size.width}`, `${name}.png`) });
  }
}
