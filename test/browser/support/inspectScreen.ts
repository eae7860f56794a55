import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 1280, height: 800 },
  { width: 320, height: 664 },
  { width: 390, height: 868 },
];

/** Runs in the page. Finds text that is cut off, broken inside a word, untranslated or too small to tap. */
function findLayoutDefects(root: HTMLElement) {
  const MAX_WORD_LENGTH = 18;
  const MAX_LABEL_LENGTH = 22;
  const defects = [];
  const isInScrollingRow = (element) =>
    element &&
    ((element.scrollWidth > element.clientWidth && getComputedStyle(element).overflowX === 'auto') ||
      isInScrollingRow(element.parentElement));

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: element, textContent: text } = walker.currentNode;
    if (!element.checkVisibility() || !/[\p{L}\d]/u.test(text)) continue;
    if (/^[a-z][A-Za-z]+(\.\w+)+$|\{\{|undefined|NaN/.test(text) && !/\.(pdf|csv|png)$/.test(text))
      defects.push(`untranslated: ${text}`);
    if (isInScrollingRow(element)) continue;

    const { left, right } = element.getBoundingClientRect();
    if (left < 0 || right > innerWidth + 1) defects.push(`off screen: ${text}`);
    // A long text of the user's own may end in an ellipsis.
    const isTruncated =
      element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 8;
    if (isTruncated && element.textContent.length <= MAX_LABEL_LENGTH) defects.push(`truncated: ${text}`);

    for (const word of text.matchAll(/[\p{L}\d$,.]+/gu)) {
      const wordRange = new Range();
      wordRange.setStart(walker.currentNode, word.index);
      wordRange.setEnd(walker.currentNode, word.index + word[0].length);
      const lineTops = new Set(
        [...wordRange.getClientRects()].filter((rect) => rect.width > 0).map((rect) => rect.top),
      );
      if (lineTops.size > 1 && word[0].length <= MAX_WORD_LENGTH && !text.includes('@'))
        defects.push(`broken word: ${word[0]}`);
    }
  }

  for (const control of root.querySelectorAll('[role=button], [role=radio], [role=switch], [role=checkbox]')) {
    const { width, height } = control.getBoundingClientRect();
    if (control.checkVisibility() && (height < 44 || width < 44))
      defects.push(`small target: ${control.ariaLabel ?? control.textContent}`);
  }
  return defects;
}

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('body')
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`));
}

function waitForLayout(page: Page) {
  return page.evaluate(async () => {
    for (let frameCount = 0; frameCount < 4; frameCount++) await new Promise(requestAnimationFrame);
  });
}

/**
 * Checks the layout of `view` at three widths, and its accessibility in `auditedScheme`.
 * With SCREENSHOT_DIRECTORY set, it also saves a picture of each width in both colour schemes.
 */
export async function inspectScreen(view: Locator, name: string, auditedScheme: 'light' | 'dark' | null) {
  const page = view.page();
  const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;
  await expect(view.getByRole('progressbar')).toHaveCount(0);

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitForLayout(page);
    for (const area of [view, ...(await page.getByRole('tablist').all())]) {
      await expect
        .configure({ soft: true })
        .poll(() => area.evaluate(findLayoutDefects), { message: `${name} at ${viewport.width}`, timeout: 5000 })
        .toEqual([]);
    }
    for (const colorScheme of screenshotDirectory ? (['dark', 'light'] as const) : []) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      await page.screenshot({ path: join(screenshotDirectory, `${viewport.width}-${colorScheme}-${name}.png`) });
    }
  }

  if (!auditedScheme) return;
  await page.emulateMedia({ colorScheme: auditedScheme });
  await waitForLayout(page);
  expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
}
