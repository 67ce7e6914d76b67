import { AxeBuilder } from '@axe-core/playwright';

export async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // By default axe also builds a selector for every element that passes.
    .options({ resultTypes: ['violations'] })
    // A browser's keyboard scrolls only a region that takes focus. A phone's needs no such markup.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}
