import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';
import { sortBy } from 'es-toolkit';

const PHONE_VIEWPORTS = [
  { width: 320, height: 664 },
  { width: 390, height: 868 },
];
const ALL_VIEWPORTS = [...PHONE_VIEWPORTS, { width: 1280, height: 800 }];

/** Contrast does not depend on the language, and longer words do not overflow a wide window. */
const CHECKS_BY_LANGUAGE = {
  en: { viewports: ALL_VIEWPORTS, auditedScheme: 'light' },
  ru: { viewports: PHONE_VIEWPORTS, auditedScheme: 'dark' },
  es: { viewports: PHONE_VIEWPORTS, auditedScheme: null },
} as const;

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
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run('body', { resultTypes: ['violations'] })).violations,
  );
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
 * Checks the layout and accessibility of `view`.
 * With SCREENSHOT_DIRECTORY set, it checks every width and saves a picture of each in both colour schemes.
 */
export async function inspectScreen(view: Locator, screenName: string, language: keyof typeof CHECKS_BY_LANGUAGE) {
  const page = view.page();
  const name = `${language}-${screenName}`;
  const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;
  const { viewports, auditedScheme } = CHECKS_BY_LANGUAGE[language];
  await expect(view.getByRole('progressbar')).toHaveCount(0);

  // Resizing is the slow part, so the current width goes first.
  const getWidthDifference = ({ width }) => Math.abs(width - page.viewportSize().width);
  for (const viewport of sortBy(screenshotDirectory ? ALL_VIEWPORTS : viewports, [getWidthDifference])) {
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
