import type {LocationFix} from './geometry';

const MAX_FIX_AGE_MS = 2 * 60_000;

export function isFreshFix(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.timestampMs < MAX_FIX_AGE_MS;
}
