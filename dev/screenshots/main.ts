import { chromium, type Page } from 'playwright-core';
import { LOCALES } from '@/domain/food';
import { ALL_SCENES } from './allScenes';
import { startPreview } from './preview';
import { openPhone, PHONES, play } from './stage';

const LOOKS = PHONES.flatMap((phone) => LOCALES.map((language) => ({ phone, language })));
const SETTLE_FRAMES = 8;

/** Reanimated remarks on the setting that keeps the pictures still. */
const REDUCED_MOTION_NOTE = 'Reduced motion setting is enabled';

/** `npm run screenshots -- [NAME…]` pictures the scenes whose names start with a NAME. */
async function main(): Promise<void> {
  const names = process.argv.slice(2);
  const scenes = ALL_SCENES.filter(
    (scene) => names.length === 0 || names.some((name) => scene.name.startsWith(name)),
  );
  const address = await startPreview();
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium',
  });

  for (const scene of scenes) {
    await Promise.all(
      LOOKS.map(async ({ phone, language }) => {
        const page = await openPhone(browser, phone, language);
        failOnComplaints(page, scene.name);
        await play(page, address, scene, language);
        await takePictures(page, `${scene.name}/${language}`, phone.width);
        await page.close();
      }),
    );
    console.log(`screenshots/${scene.name}`);
  }
  await browser.close();
}

async function takePictures(page: Page, name: string, width: number): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}-${width}.png` });
  }
}

/** Counts frames rather than time, so that a busy machine waits longer. */
async function settle(page: Page): Promise<void> {
  const body = await page.$('body');
  for (let frame = 0; frame < SETTLE_FRAMES; frame += 1) {
    await body?.waitForElementState('stable');
  }
}

function failOnComplaints(page: Page, name: string): void {
  page.on('pageerror', (error) => {
    console.error(`${name}: ${error.stack}`);
    process.exit(1);
  });
  page.on('console', (message) => {
    if (message.type() !== 'error' && message.type() !== 'warning') return;
    if (message.text().includes(REDUCED_MOTION_NOTE)) return;
    console.error(`${name}: ${message.text()}`);
    process.exitCode = 1;
  });
}

void main();
