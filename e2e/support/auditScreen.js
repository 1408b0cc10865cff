import AxeBuilder from '@axe-core/playwright';

/** Runs in the page. Describes each small touch target and each element that overflows the window. */
function listLayoutDefects() {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 0.5;
  const TARGET_SELECTOR =
    'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

  function isInHorizontalList(element) {
    const parent = element.parentElement;
    if (!parent) return false;
    return getComputedStyle(parent).overflowX === 'auto' || isInHorizontalList(parent);
  }

  return [...document.querySelectorAll('body :not(svg *)')].flatMap((element) => {
    const { width, height, left, right } = element.getBoundingClientRect();
    if (width === 0 || element.closest('[aria-hidden=true]')) return [];
    const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
    if (element.matches(TARGET_SELECTOR) && Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE) {
      return `Touch target "${name}" is ${width}x${height}`;
    }
    // The closed drawer is an empty element outside the window.
    const isOutside = name !== '' && (left < -TOLERANCE || right > innerWidth + TOLERANCE);
    return isOutside && !isInHorizontalList(element) ? `"${name}" spans x=${left}..${right}` : [];
  });
}

/** Describes each serious or critical axe violation on the current screen. */
export async function listAxeViolations(page, { ruleIds } = {}) {
  // By default each run injects axe again, and opens a second page to merge the results of iframes.
  const axeSource = (await page.evaluate(() => 'axe' in globalThis)) ? ';' : undefined;
  const builder = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
  const { violations } = await (ruleIds ? builder.withRules(ruleIds) : builder).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

export const findLayoutDefects = (page) => page.evaluate(listLayoutDefects);
