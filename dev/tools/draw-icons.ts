import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../chromium';
import { runScript } from '../run-script';

const PICTURES = [
  { name: 'icon', sizePx: 1024, markPercent: 74, ground: 'black' },
  // watchOS masks the icon to a circle on black, so its background must not be black.
  { name: 'watch-icon', sizePx: 1024, markPercent: 72, ground: '#0A2E33' },
  // Android crops an adaptive icon to its middle 61%.
  { name: 'mark', sizePx: 1024, markPercent: 54, ground: 'transparent' },
  { name: 'notification', sizePx: 96, markPercent: 92, ground: 'transparent' },
];

runScript(async () => {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, sizePx, markPercent, ground } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(
      `<body style="margin:${(100 - markPercent) / 2}%;background:${ground}">${mark}</body>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
