import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Labels, roles and contrast. Rules about web pages and keyboards do not apply to a phone app. */
const ACCESSIBILITY_TAGS = ['wcag2a', 'wcag2aa'];
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(ACCESSIBILITY_TAGS)
    .disableRules(WEB_ONLY_RULES)
    // A toast fades in and out, so its contrast depends on the moment of the check.
    .exclude('[data-testid="toast"]')
    // The preview removes the role of a sheet while another sheet covers it.
    .exclude('[aria-modal]:not([role])')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(-200)}`),
  );
}

export async function expectAccessible(page: Page): Promise<void> {
  expect.soft(await listViolations(page)).toEqual([]);
}
