/** Joins the screenshots whose file names match the arguments into one labelled image. */
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import escapeHtml from 'escape-html';
import sharp from 'sharp';

import {OUTPUT_DIRECTORY, SCREENSHOT_DIRECTORY} from './paths';
import {runScript, SetupError} from './run-script';

const TILE_WIDTH_PX = 390;
const MARGIN_PX = 8;
const LABEL_HEIGHT_PX = 32;
const MAX_COLUMN_COUNT = 4;
const BACKGROUND_COLOR = '#e3e9ed';

function findScreenshots(patterns: string[]): string[] {
  const fileNames = existsSync(SCREENSHOT_DIRECTORY)
    ? readdirSync(SCREENSHOT_DIRECTORY)
    : [];
  const matches = patterns.flatMap(pattern =>
    fileNames.filter(fileName => new RegExp(pattern).test(fileName)),
  );
  return [...new Set(matches)];
}

function renderTile(fileName: string): Promise<Buffer> {
  const label = `<svg width="${TILE_WIDTH_PX}" height="${LABEL_HEIGHT_PX}">
    <text y="23" font-family="sans-serif" font-size="15">${escapeHtml(path.parse(fileName).name)}</text>
  </svg>`;
  return sharp(path.join(SCREENSHOT_DIRECTORY, fileName))
    .resize(TILE_WIDTH_PX)
    .extend({
      top: LABEL_HEIGHT_PX,
      bottom: MARGIN_PX,
      left: MARGIN_PX,
      right: MARGIN_PX,
      background: BACKGROUND_COLOR,
    })
    .composite([{input: Buffer.from(label), top: 0, left: MARGIN_PX}])
    .toBuffer();
}

runScript(async () => {
  const {positionals: patterns, values} = parseArgs({
    allowPositionals: true,
    options: {
      output: {
        type: 'string',
        default: path.join(OUTPUT_DIRECTORY, 'contact-sheet.png'),
      },
    },
  });
  const fileNames = findScreenshots(patterns);
  if (fileNames.length < 2) {
    throw new SetupError(
      `${fileNames.length} screenshots match; a sheet needs at least 2. Pass regular expressions for file names in .dev/screenshots, such as '^home.*light'.`,
    );
  }
  const tiles = await Promise.all(fileNames.map(renderTile));
  const across = Math.min(tiles.length, MAX_COLUMN_COUNT);
  await sharp(tiles, {join: {across, background: BACKGROUND_COLOR}}).toFile(
    values.output,
  );
  console.log(values.output);
});
