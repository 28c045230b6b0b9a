import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from '@playwright/test';

const LARGE_TEXT = 1.5;
const ANIMATION_MS = 400;
const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Runs in the page, once axe is there. */
async function seriousAxeFindings() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(
      ({ id, nodes: [{ html, any }] }) => `${id}: ${html.slice(0, 200)} ${any[0]?.message ?? ''}`,
    );
}

/** Runs in the page. Text grows as a phone's setting would grow it; tabs and the banner cap their own growth. */
function enlargeText(scale) {
  const texts = [...document.querySelectorAll('body *')].filter(
    (it) =>
      !it.dataset.enlarged &&
      (it.matches('input, textarea') ||
        [...it.childNodes].some((node) => node.nodeType === Node.TEXT_NODE)),
  );
  const sizes = texts.map((it) => parseFloat(getComputedStyle(it).fontSize));
  texts.forEach((it, at) => {
    it.dataset.enlarged = 'yes';
    it.style.fontSize = `${sizes[at] * (it.closest('[role=tab], [aria-hidden], [data-testid=banner], [data-testid=toast]') ? 1.15 : scale)}px`;
  });
}

/** Runs in the page, and lists the text that is cut off and the controls that are too small. */
function layoutFaults() {
  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode());) {
    const box = node.parentElement;
    if (!node.data.trim() || !box.checkVisibility() || box.matches('textarea')) continue;
    const range = document.createRange();
    range.selectNode(node);
    const { left, right } = range.getBoundingClientRect();
    const cutByOwnBox =
      getComputedStyle(box).overflow !== 'visible' && box.scrollHeight > box.clientHeight + 2;
    const frame = (
      box.closest('[role=button], [role=tab], [role=radio], [role=group], [role=dialog]') ??
      document.body
    ).getBoundingClientRect();
    if (left < frame.left - 1 || right > Math.min(frame.right, innerWidth) + 1 || cutByOwnBox)
      faults.push(`clipped: ${node.data}`);
  }
  for (const control of document.querySelectorAll(
    'button, a, input, textarea, [role=radio], [role=tab], [role=switch]',
  )) {
    const { width, height } = (control.closest('label') ?? control).getBoundingClientRect();
    // Seven days across a narrow phone cannot each be 48 wide.
    if (control.checkVisibility() && !control.closest('[inert]') && (height < 47.5 || width < 39))
      faults.push(`small: ${control.outerHTML.slice(0, 120)}`);
  }
  return faults;
}

async function faultsNow(page, textScale) {
  if (textScale > 1) {
    await page.evaluate(enlargeText, textScale);
    // Coming back from the phone's settings makes the lists measure their cards again.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  return [...(await page.evaluate(seriousAxeFindings)), ...(await page.evaluate(layoutFaults))];
}

/** What is wrong with the screen: serious axe findings, clipped text and small controls. */
export async function faultsOf(page, textScale, looksLeft = 3) {
  const faults = await faultsNow(page, textScale);
  if (faults.length === 0 || looksLeft === 1) return faults;
  // A colour that is fading in, or a toast that is sliding, is at fault only if it stays so.
  await page.waitForTimeout(ANIMATION_MS);
  return faultsOf(page, textScale, looksLeft - 1);
}

/** Runs in the page. */
function restoreText() {
  for (const it of document.querySelectorAll('[data-enlarged]')) {
    it.style.fontSize = '';
    delete it.dataset.enlarged;
  }
}

/** Expects no fault in the screen, and leaves a picture of it in test-results/. `part` is kept in view. */
export async function inspect(page, name, { part, textScale } = {}) {
  const faults = await faultsOf(page, textScale);
  await part?.scrollIntoViewIfNeeded();
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  expect.soft(faults).toEqual([]);
}

/** Inspects the screen as it is, and then with large text. */
export async function look(page, name, part) {
  await inspect(page, name, { part });
  await inspect(page, `${name}-large`, { part, textScale: LARGE_TEXT });
  await page.evaluate(restoreText);
}
