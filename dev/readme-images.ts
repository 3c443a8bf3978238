/** Joins the screenshots of `e2e/screenshots/overview.spec.ts` into one image per theme. */
import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import {PROJECT_DIRECTORY, SCREENSHOT_DIRECTORY} from './paths';
import {runScript} from './run-script';

const IMAGE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'docs', 'images');
const TAB_NAMES = ['home', 'identify', 'community', 'logbook', 'cards'];
const TILE_WIDTH_PX = 390;
const TILE_HEIGHT_PX = 844;
const GAP_PX = 24;
const CORNER_MASK = Buffer.from(
  `<svg width="${TILE_WIDTH_PX}" height="${TILE_HEIGHT_PX}"><rect width="100%" height="100%" rx="36"/></svg>`,
);

function renderTile(fileName: string): Promise<Buffer> {
  return sharp(path.join(SCREENSHOT_DIRECTORY, fileName))
    .resize(TILE_WIDTH_PX, TILE_HEIGHT_PX)
    .composite([{input: CORNER_MASK, blend: 'dest-in'}])
    .toBuffer();
}

runScript(async () => {
  await mkdir(IMAGE_DIRECTORY, {recursive: true});
  for (const theme of ['light', 'dark']) {
    const tiles = await Promise.all(
      TAB_NAMES.map(name => renderTile(`overview-${name}.${theme}.png`)),
    );
    const outputPath = path.join(IMAGE_DIRECTORY, `screens-${theme}.webp`);
    await sharp(tiles, {
      join: {across: tiles.length, shim: GAP_PX, background: 'transparent'},
    })
      .webp({quality: 90, smartSubsample: true})
      .toFile(outputPath);
    console.log(outputPath);
  }
});
