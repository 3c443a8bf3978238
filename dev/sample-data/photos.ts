import {existsSync} from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import {PROJECT_DIRECTORY} from '../paths';

export interface PhotoOptions {
  /** An egg case on a beach, or the animal in the sea. */
  subject?: 'egg_case' | 'animal';
  speciesId?: string;
  /** Different values give different arrangements. */
  seed?: number;
  /** The height is three quarters of it. */
  widthPx?: number;
}

const ARTWORK_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets', 'artwork');
const PEBBLE_COLORS = ['#b9a582', '#fbf3e0', '#a9b0ae', '#c9ad7c'];
const PEBBLE_COUNT = 14;
const GRAIN_COUNT = 700;

/** A Park-Miller generator of numbers from 0 to 1, so that a seed always gives the same photo. */
function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 48_271_003) % modulus;
  return () => {
    state = (state * 16_807) % modulus;
    return state / modulus;
  };
}

function drawBeach(getRandom: () => number): Buffer {
  const stones = Array.from(
    {length: GRAIN_COUNT + PEBBLE_COUNT},
    (_, index) => {
      const radius = (index < GRAIN_COUNT ? 0.6 : 5) * (1 + getRandom());
      const transform = `translate(${getRandom() * 400} ${getRandom() * 300}) rotate(${getRandom() * 180})`;
      return `<ellipse rx="${radius}" ry="${radius * 0.7}" transform="${transform}" fill="${PEBBLE_COLORS[index % PEBBLE_COLORS.length]}"/>`;
    },
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300">
    <radialGradient id="sand" r="0.8"><stop stop-color="#eedcb3"/><stop offset="1" stop-color="#d8bf8d"/></radialGradient>
    <rect width="400" height="300" fill="url(#sand)"/>${stones.join('')}
  </svg>`);
}

/** Composes a JPEG from the app's artwork. */
export async function generatePhoto({
  subject = 'egg_case',
  speciesId = 'smallspotted-catshark',
  seed = 0,
  widthPx = 800,
}: PhotoOptions = {}): Promise<Buffer> {
  const isEggCase = subject === 'egg_case';
  const artworkPath = path.join(
    ARTWORK_DIRECTORY,
    isEggCase ? 'egg-cases' : 'species',
    `${speciesId}.svg`,
  );
  if (!existsSync(artworkPath)) {
    throw new Error(
      `No ${subject} artwork exists for speciesId "${speciesId}"`,
    );
  }
  const getRandom = createRandomGenerator(seed);
  const heightPx = Math.round(widthPx * 0.75);
  const angleDegrees = (getRandom() - 0.5) * (isEggCase ? 160 : 24);
  const rotatedArtwork = await sharp(artworkPath)
    .resize(widthPx, heightPx, {fit: 'inside'})
    .rotate(angleDegrees, {background: '#0000'})
    .png({compressionLevel: 0})
    .toBuffer();
  const foreground = await sharp(rotatedArtwork)
    .resize(Math.round(widthPx * 0.85), heightPx, {fit: 'inside'})
    .png({compressionLevel: 0})
    .toBuffer();
  return sharp(
    isEggCase
      ? drawBeach(getRandom)
      : path.join(ARTWORK_DIRECTORY, 'habitats', 'coastal.svg'),
  )
    .resize(widthPx, heightPx)
    .composite([{input: foreground}])
    .jpeg()
    .toBuffer();
}
