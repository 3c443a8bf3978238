import {LIMITS} from './catalog';
import type {LocationFix, Position} from './geometry';
import type {FormPhoto} from './photo';

const MAX_FIX_AGE_MS = 2 * 60_000;
// Later fixes are ignored, so that a draft reopened at home keeps its beach.
const REFINEMENT_PERIOD_MS = 2 * 60_000;
const GOOD_ACCURACY_M = 20;
const MAX_UNCONFIRMED_DELAY_MS = 30 * 60_000;

export type FormLocation = Position &
  (
    | {source: 'gps'; accuracyM: number; firstFixAtMs: number}
    /** Placed, typed or confirmed by the user, or already submitted. */
    | {source: 'user'; accuracyM: number | null}
  );

export function isFreshFix(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.timestampMs < MAX_FIX_AGE_MS;
}

export function createUserLocation(
  {lat, lng}: Position,
  accuracyM: number | null = null,
): FormLocation {
  return {source: 'user', lat, lng, accuracyM};
}

export function confirmLocation(location: FormLocation): FormLocation {
  return createUserLocation(location, location.accuracyM);
}

/** Whether a later fix can still replace `location`. */
export function isRefinable(
  location: FormLocation | null,
  nowMs: number,
): boolean {
  return (
    location === null ||
    (location.source === 'gps' &&
      nowMs - location.firstFixAtMs < REFINEMENT_PERIOD_MS)
  );
}

/** Returns `location` itself unless `fix` should replace it. */
export function applyFix(
  location: FormLocation | null,
  fix: LocationFix,
  nowMs: number,
): FormLocation | null {
  if (location?.source === 'user' || !isFreshFix(fix, nowMs)) {
    return location;
  }
  const isImprovement =
    location === null ||
    (isRefinable(location, nowMs) &&
      fix.accuracyM <= Math.max(location.accuracyM, GOOD_ACCURACY_M));
  if (!isImprovement) {
    return location;
  }
  return {
    source: 'gps',
    lat: fix.lat,
    lng: fix.lng,
    accuracyM: Math.min(fix.accuracyM, LIMITS.maxAccuracyM),
    firstFixAtMs: location?.firstFixAtMs ?? nowMs,
  };
}

/** Whether an automatic location may be where the user is now rather than where the find was. */
export function needsLocationConfirmation({
  location,
  observedAt,
  photos = [],
}: {
  location: FormLocation | null;
  observedAt: string;
  photos?: FormPhoto[];
}): boolean {
  return (
    location?.source === 'gps' &&
    (photos.some(photo => photo.source === 'library') ||
      location.firstFixAtMs - Date.parse(observedAt) > MAX_UNCONFIRMED_DELAY_MS)
  );
}
