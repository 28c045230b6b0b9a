import { expect, test } from './fixtures.js';
import { faultsOf } from './inspection.js';

const LARGE_TEXT = 1.5;

/** Runs in the page. */
function restoreText() {
  for (const it of document.querySelectorAll('[data-enlarged]')) {
    it.style.fontSize = '';
    delete it.dataset.enlarged;
  }
}

/** Checks the screen as it is and with large text, and leaves a picture of each. `part` is kept in view. */
export async function look(page, name, part) {
  for (const scale of [1, LARGE_TEXT]) {
    const faults = await faultsOf(page, scale);
    await part?.scrollIntoViewIfNeeded();
    await page.screenshot({ path: test.info().outputPath(`${name}-${scale}.png`) });
    expect.soft(faults).toEqual([]);
  }
  await page.evaluate(restoreText);
}
