import { expect, type Page } from '@playwright/test';
import { touchTarget } from '@stickleaf/tokens';
import axe from 'axe-core';

/** Page items are as small as the user makes them; the page's hit test widens those. */
const CONTROLS =
  ':is(button, input, [role=tab], [role=radio], [role=switch]):not([data-testid=placement], [aria-hidden=true] *)';

/** Expects nothing serious from axe, and no control under 44 pt, on the screen as it is now. */
export async function expectAccessible(page: Page, screen: string): Promise<void> {
  await page.evaluate(`window.axe || eval(${JSON.stringify(axe.source)}); void 0`);
  const findings = () =>
    page.evaluate(
      async ({ controls, least }) => {
        const { violations } = await window.axe.run({ resultTypes: ['violations'] });
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        const small = [...document.querySelectorAll<HTMLElement>(controls)]
          .filter((each) => each.checkVisibility())
          .filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < least)
          .map((each) => `too small: ${each.ariaLabel ?? each.textContent}`);
        return [...serious, ...small];
      },
      { controls: CONTROLS, least: touchTarget },
    );
  // Polled, because a screen that is still fading in has too little contrast.
  await expect.configure({ soft: true }).poll(findings, { message: screen }).toEqual([]);
}
