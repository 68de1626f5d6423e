import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

const AXE_SOURCE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
const STABLE_FRAME_COUNT = 5;
const MAX_FRAME_COUNT = 120;

/** Waits until the DOM stops changing, for at most `MAX_FRAME_COUNT` frames. */
export function waitForStableRender(page) {
  return page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      for (
        let frame = 0;
        frame < maxFrameCount && unchangedFrameCount < stableFrameCount;
        frame++
      ) {
        await new Promise(requestAnimationFrame);
        unchangedFrameCount += 1;
      }
      observer.disconnect();
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

async function findSeriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE_SOURCE);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ iframes: false, resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
  });
}

export async function expectAccessible(page) {
  if ((await findSeriousViolations(page)).length === 0) return;
  // Text in the middle of a fade has low contrast, so only a violation that persists counts.
  await waitForStableRender(page);
  expect.soft(await findSeriousViolations(page), 'serious axe violations').toEqual([]);
}
