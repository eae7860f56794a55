// Renders the app's icons from the logo, and the sample receipt.
import { fileURLToPath } from 'node:url';
import { LIGHT_COLORS } from '@hubmile/core/brand/colors';
import { HUB_MARK, LOGO_SVG } from '@hubmile/core/brand/logo';
import { chromium } from '@playwright/test';
import { SAMPLE_RECEIPT_URL } from '../dev/samples/sampleAccounts';
import { getChromiumOptions } from '../dev/server/chromium';

function wrapSvg(viewSize: number, content: string): string {
  return `<svg viewBox="${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}">${content}</svg>`;
}

const SAMPLE_RECEIPT_HTML = `<pre style="height: 100vh; margin: 0; padding: 40px; background: #fdfcf7; font: 22px/1.5 monospace">
   DOCKSIDE LUMPER SERVICE
       SAMPLE RECEIPT

Unload, 22 pallets     240.00
Restack                 45.00
-----------------------------
TOTAL                 $285.00

Paid by driver</pre>`;

const IMAGES = [
  {
    path: 'frontend/assets/icon.png',
    size: 1024,
    html: wrapSvg(100, `<circle r="100" fill="${LIGHT_COLORS.primary}"/>${HUB_MARK}`),
  },
  // Android crops an adaptive icon to its middle two thirds.
  { path: 'frontend/assets/adaptive-icon.png', size: 1024, html: wrapSvg(150, HUB_MARK) },
  { path: 'frontend/assets/notification-icon.png', size: 96, html: wrapSvg(72, HUB_MARK) },
  { path: 'frontend/assets/splash-icon.png', size: 512, html: LOGO_SVG },
  { path: fileURLToPath(SAMPLE_RECEIPT_URL), size: 470, html: SAMPLE_RECEIPT_HTML },
];

const browser = await chromium.launch(getChromiumOptions());
for (const { path, size, html } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0; overflow: hidden">${html}`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
