import type {Language} from './api-types';

export type NumberErrorCode = 'invalid' | 'ambiguous_number';

/** `value` is null for blank text and whenever `errorCode` is set. */
export interface ParsedNumber {
  value: number | null;
  errorCode?: NumberErrorCode;
}

// Fewer than three, so that formatted text never looks like a thousands group.
const DISPLAY_FRACTION_DIGITS = 2;

const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
// An Arabic or Persian phone's keypad has these digits, also when the app is in English.
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g;
const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER =
  /^([+-]?[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const GROUP_OR_FRACTION = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Maps full-width and Arabic digits, spaces and minus signs to ASCII. */
export function normalizeNumericText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(MINUS_SIGNS, '-')
    .replace(/\s+/g, ' ')
    .replace(/([+-]) /g, '$1')
    .trim();
}

function compactNumberText(text: string): string {
  return normalizeNumericText(text).replace(/ ?([.,]) ?/g, '$1');
}

function parseCompactNumber(text: string): ParsedNumber {
  if (text === '') {
    return {value: null};
  }
  const [, groupedDigits, , fractionDigits = ''] =
    GROUPED_NUMBER.exec(text) ?? [];
  if (groupedDigits !== undefined) {
    return {
      value: Number(
        `${groupedDigits.replace(/[^\d-]/g, '')}.${fractionDigits}`,
      ),
    };
  }
  return PLAIN_NUMBER.test(text)
    ? {value: Number(text.replace(',', '.'))}
    : {value: null, errorCode: 'invalid'};
}

/** Reads "1,200", "1.200" and "1 200" as 1200. */
export function parseInteger(text: string): ParsedNumber {
  const parsed = parseCompactNumber(compactNumberText(text));
  return parsed.value === null || Number.isInteger(parsed.value)
    ? parsed
    : {value: null, errorCode: 'invalid'};
}

/** Accepts a decimal comma or point. Refuses "1,200", which could be 1.2 or 1200. */
export function parseDecimal(text: string): ParsedNumber {
  const compactText = compactNumberText(text);
  return GROUP_OR_FRACTION.test(compactText)
    ? {value: null, errorCode: 'ambiguous_number'}
    : parseCompactNumber(compactText);
}

export function roundForDisplay(value: number): number {
  return Number(value.toFixed(DISPLAY_FRACTION_DIGITS));
}

/** Text for an input field, which `parseDecimal` reads back. */
export function formatDecimalInput(value: number, language: Language): string {
  const text = String(roundForDisplay(value));
  return language === 'en' ? text : text.replace('.', ',');
}
