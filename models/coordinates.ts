import type {Language} from './api-types';
import type {Position} from './geometry';
import {normalizeNumericText} from './number-input';
import {validatePosition} from './validation';
import type {ValidationCode} from './validation';

export type CoordinatesErrorCode = ValidationCode | 'ambiguous_coordinates';

export type ParsedCoordinates =
  | {position: Position; errorCode?: undefined}
  | {position: null; errorCode: CoordinatesErrorCode};

interface Coordinate {
  degrees: number;
  axis: keyof Position | undefined;
  /** Equal for coordinates written in the same notation. */
  notation: string;
}

const HEMISPHERES: Record<string, {axis: keyof Position; sign: number}> = {
  N: {axis: 'lat', sign: 1},
  S: {axis: 'lat', sign: -1},
  Z: {axis: 'lat', sign: -1}, // zuid
  E: {axis: 'lng', sign: 1},
  L: {axis: 'lng', sign: 1}, // leste
  W: {axis: 'lng', sign: -1},
};

// "O" is Ost and oost, but also ouest and oeste.
const LETTER_O_MEANINGS: Partial<Record<Language, string>> = {
  de: 'E',
  nl: 'E',
  es: 'W',
  fr: 'W',
  pt: 'W',
};

// In order of preference: a link can hold both its pin and the map's centre.
const MAP_LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|query|ll|coordinate)=(-?[\d.]+)(?:,|%2C)\+?(-?[\d.]+)/i,
  /(?:@|geo:)(-?[\d.]+),(-?[\d.]+)/,
];
const MAX_TEXT_LENGTH = 2000;
// In "50,35,5", either comma could be the decimal one.
const THREE_COMMA_GROUPS = /^\W*\d+,\d+,\d+\W*$/;
const AXIS_LABELS = /\b(LAT|LON|LNG)[A-Z]*\.?/g;
const LONGITUDE_LABEL_FIRST = /\b(LON|LNG).*\bLAT/is;
const SYMBOLS = /[°º˚*'"`´‘’“”′″()[\]:=]/g;
const TOKENS = /[+-]?\d+(?:\.\d+)?|[A-Z]+|\S/g;
const SEPARATOR = /^[,;/]$/;
const COORDINATE =
  /^(?:([A-Z]) )?([+-]?)((?:\d+ ){0,2}\d+(?:\.\d+)?)(?: ([A-Z]))?$/;

function extractFromMapLink(text: string): string {
  const match = MAP_LINK_PATTERNS.map(pattern => pattern.exec(text)).find(
    Boolean,
  );
  return match ? `${match[1]};${match[2]}` : text;
}

function splitIntoTokens(text: string): string[] {
  const plainText = normalizeNumericText(
    extractFromMapLink(text).replace(SYMBOLS, ' '),
  )
    .toUpperCase()
    .replace(AXIS_LABELS, ' ');
  const hasDecimalPoint = /\d\.\d/.test(plainText);
  const pointText = hasDecimalPoint
    ? plainText
    : plainText.replace(/(\d+),(\d+)/g, '$1.$2');
  return pointText.replace(/[.,;\s]+$/, '').match(TOKENS) ?? [];
}

function parseCoordinate(tokens: string[]): Coordinate | null {
  const text = tokens.join(' ');
  const [, prefix, sign, digits, suffix] = COORDINATE.exec(text) ?? [];
  const letter = prefix ?? suffix;
  const hemisphere = HEMISPHERES[letter ?? ''];
  if (digits === undefined || (prefix && suffix) || (letter && !hemisphere)) {
    return null;
  }
  const [degrees = 0, minutes = 0, seconds = 0] = digits.split(' ').map(Number);
  if (
    minutes >= 60 ||
    seconds >= 60 ||
    (sign === '-' && hemisphere?.sign === 1)
  ) {
    return null;
  }
  const direction = sign === '-' ? -1 : (hemisphere?.sign ?? 1);
  return {
    degrees: Number(
      (direction * (degrees + minutes / 60 + seconds / 3600)).toFixed(7),
    ),
    axis: hemisphere?.axis,
    notation: text.replace(/[A-Z]/g, 'N').replace(/[+\-\d.]+/g, '0'),
  };
}

/** Every way to read `tokens` as two coordinates; among several, those in one notation. */
function findCoordinatePairs(
  tokens: string[],
): Array<[Coordinate, Coordinate]> {
  const pairs = tokens.flatMap(
    (token, index): Array<[Coordinate, Coordinate]> => {
      const first = parseCoordinate(tokens.slice(0, index));
      const second = parseCoordinate(
        tokens.slice(SEPARATOR.test(token) ? index + 1 : index),
      );
      return first && second ? [[first, second]] : [];
    },
  );
  const uniformPairs = pairs.filter(
    ([first, second]) => first.notation === second.notation,
  );
  return uniformPairs.length > 0 ? uniformPairs : pairs;
}

function createFailure(errorCode: CoordinatesErrorCode): ParsedCoordinates {
  return {position: null, errorCode};
}

/**
 * Reads a latitude and a longitude in decimal degrees, degrees and minutes, or
 * degrees, minutes and seconds, with signs or hemisphere letters, or from a map link.
 */
export function parseCoordinates(
  text: string,
  language: Language,
): ParsedCoordinates {
  if (text.length > MAX_TEXT_LENGTH) {
    return createFailure('invalid');
  }
  const tokens = splitIntoTokens(text).map(token =>
    token === 'O' ? (LETTER_O_MEANINGS[language] ?? token) : token,
  );
  const [pair, ...otherPairs] = findCoordinatePairs(tokens);
  if (
    otherPairs.length > 0 ||
    tokens.includes('O') ||
    THREE_COMMA_GROUPS.test(text)
  ) {
    return createFailure('ambiguous_coordinates');
  }
  if (pair === undefined || (pair[0].axis && pair[0].axis === pair[1].axis)) {
    return createFailure(tokens.length === 0 ? 'required' : 'invalid');
  }
  const [first, second] = pair;
  const isLongitudeFirst =
    first.axis === 'lng' ||
    second.axis === 'lat' ||
    LONGITUDE_LABEL_FIRST.test(text);
  const position = isLongitudeFirst
    ? {lat: second.degrees, lng: first.degrees}
    : {lat: first.degrees, lng: second.degrees};
  const [error] = validatePosition(position);
  return error ? createFailure(error.code) : {position};
}
