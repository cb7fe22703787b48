// Draws the app icon, the adaptive icon and the splash image from the logo's paths.
// Run it after a change to the logo: node e2e/renderAppIcons.js

import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { findChromium } from './support/chromium.js';

const ASSETS_URL = new URL('../mobile/assets/', import.meta.url);
const IMAGE_SIZE = 1024;

const IMAGES = [
  {
    fileName: 'icon.png',
    logoScale: 0.68,
    background: 'linear-gradient(135deg, #0A8F66, #047857 45%, #065F46)',
  },
  // Android may mask everything outside the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', logoScale: 0.48, background: 'none' },
  { fileName: 'splash-icon.png', logoScale: 1, background: 'none' },
];

function createHtml(logo, { logoScale, background }) {
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg viewBox="${logo.viewBox}" width="${IMAGE_SIZE * logoScale}">
      <path d="${logo.caps}" fill="#FFFFFF" />
      <path d="${logo.bottles}" fill="#8BC34A" />
      <path d="${logo.accentBottle}" fill="#FFC107" />
      <path d="${logo.crate}" fill="#FFFFFF" fill-rule="evenodd" />
    </svg>
  </body>`;
}

const logo = JSON.parse(await readFile(new URL('logoPaths.json', ASSETS_URL), 'utf8'));
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const image of IMAGES) {
  await page.setContent(createHtml(logo, image));
  const path = fileURLToPath(new URL(`images/${image.fileName}`, ASSETS_URL));
  await page.screenshot({ path, omitBackground: image.background === 'none' });
}
await browser.close();
