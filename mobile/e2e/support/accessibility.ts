import { AxeBuilder } from '@axe-core/playwright';

export async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // By default axe also builds a selector for every element that passes.
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}
