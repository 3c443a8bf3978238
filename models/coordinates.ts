import type {Language} from './api-types';
import type {Position} from './geometry';
import {extractFromMapLink} from './map-links';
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
  hasMinutes: boolean;
  /** Equal for coordinates written in the same notation. */
  notation: string;
}

type CoordinatePair = [Coordinate, Coordinate];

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

const MAX_TEXT_LENGTH = 2000;
// In "50,35,5", either comma could be the decimal one.
const THREE_COMMA_GROUPS = /^\W*\d+,\d+,\d+\W*$/;
// In "52.1 - 4.3", the dash could be a separator or a sign.
const SPACED_DASH = /[\d°]\s+[-\u2010-\u2015]\s+[\d.,°\s]+$/;
const LABELS = /\b(LAT|LON|LNG|DEG)[A-Z]*\.?/g;
const HEMISPHERE_NAMES = /NORTH|SOUTH|EAST|WEST/g;
// Nautical charts write 50°21'·5N.
const CHART_DECIMAL_POINT = /['’′][.·](?=\d)/g;
// Navigational warnings write 50-21.5N.
const HYPHENATED_COORDINATE =
  /(?:^|[^\d.,-])\d{1,3}(?:-\d\d){1,2}[\d.,]* ?[A-Z]/g;
// GPS receivers write 5021.500,N,00509.000,W.
const NMEA_POSITION =
  /^(\d\d)(\d\d\.\d+)[, ]*([NS])[, ]*(\d{3})(\d\d\.\d+)[, ]*([EW])$/;
const LONGITUDE_LABEL_FIRST = /\b(LON|LNG).*\bLAT/is;
const SYMBOLS = /[°º˚*'"`´‘’“”′″()[\]:=]/g;
const TOKENS = /[+-]?\d+(?:\.\d+)?|[A-Z]+|\S/g;
const SEPARATOR = /^[,;/]$/;
const COORDINATE =
  /^(?:([A-Z]) )?([+-]?)((?:\d+ ){0,2}\d+(?:\.\d+)?)(?: ([A-Z]))?$/;

function splitIntoTokens(text: string): string[] {
  const plainText = normalizeNumericText(
    extractFromMapLink(text)
      .replace(CHART_DECIMAL_POINT, '.')
      .replace(SYMBOLS, ' '),
  )
    .toUpperCase()
    .replace(LABELS, ' ')
    .replace(HEMISPHERE_NAMES, name => name.charAt(0))
    .replace(HYPHENATED_COORDINATE, match => match.replaceAll('-', ' '));
  const hasDecimalPoint = /\d\.\d/.test(plainText);
  const pointText = hasDecimalPoint
    ? plainText
    : plainText.replace(/(\d+),(\d+)/g, '$1.$2');
  return (
    pointText
      .replace(/[.,;\s]+$/, '')
      .replace(NMEA_POSITION, '$1 $2 $3 $4 $5 $6')
      .match(TOKENS) ?? []
  );
}

/** Unlike decimal degrees, minutes are normally written unsigned on both sides of the meridian. */
function lacksHemisphere(tokens: string[], [first]: CoordinatePair): boolean {
  return first.hasMinutes && !/[A-Z+-]/.test(tokens.join(''));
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
    hasMinutes: digits.includes(' '),
    notation: text.replace(/[A-Z]/g, 'N').replace(/[+\-\d.]+/g, '0'),
  };
}

/** Every way to read `tokens` as two coordinates; among several, those in one notation. */
function findCoordinatePairs(tokens: string[]): CoordinatePair[] {
  const pairs = tokens.flatMap((token, index): CoordinatePair[] => {
    const first = parseCoordinate(tokens.slice(0, index));
    const second = parseCoordinate(
      tokens.slice(SEPARATOR.test(token) ? index + 1 : index),
    );
    return first && second ? [[first, second]] : [];
  });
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
    THREE_COMMA_GROUPS.test(text) ||
    SPACED_DASH.test(text) ||
    (pair && lacksHemisphere(tokens, pair))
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
