import {
  applyFix,
  confirmLocation,
  createUserLocation,
  needsLocationConfirmation,
} from '../../models/location';
import {createObservedAt} from '../../models/observed-at';
import type {FormPhoto} from '../../models/photo';
import {BEACH} from '../support/fixtures';

const MINUTE_MS = 60_000;
const NOW_MS = Date.parse('2026-08-15T09:00:00Z');
const FIX = {...BEACH, accuracyM: 15, timestampMs: NOW_MS};
const GPS_LOCATION = applyFix(null, FIX, NOW_MS)!;

describe('applyFix', () => {
  test('uses the current fix rather than a stale, more accurate one', () => {
    const staleFix = {
      lat: 50.37,
      lng: -5.15,
      accuracyM: 5,
      timestampMs: NOW_MS - 20 * MINUTE_MS,
    };

    expect(
      applyFix(applyFix(null, staleFix, NOW_MS), FIX, NOW_MS),
    ).toMatchObject({...BEACH, accuracyM: 15});
  });

  test('never moves a placed pin or gives it an accuracy', () => {
    const pin = createUserLocation({lat: 50.31, lng: -4.08});

    expect(applyFix(pin, FIX, NOW_MS)).toMatchObject({
      lat: 50.31,
      lng: -4.08,
      accuracyM: null,
    });
  });

  test('refines a coarse first fix', () => {
    const coarseLocation = applyFix(null, {...FIX, accuracyM: 900}, NOW_MS);

    expect(applyFix(coarseLocation, FIX, NOW_MS)?.accuracyM).toBe(15);
  });

  test('ignores a much less accurate fix', () => {
    expect(applyFix(GPS_LOCATION, {...FIX, accuracyM: 900}, NOW_MS)).toBe(
      GPS_LOCATION,
    );
  });

  test('does not move a draft that is reopened elsewhere', () => {
    const laterMs = NOW_MS + 90 * MINUTE_MS;

    expect(
      applyFix(
        GPS_LOCATION,
        {lat: 51.5, lng: -0.12, accuracyM: 3, timestampMs: laterMs},
        laterMs,
      ),
    ).toBe(GPS_LOCATION);
  });
});

describe('needsLocationConfirmation', () => {
  const values = {location: GPS_LOCATION, observedAt: createObservedAt(NOW_MS)};
  const createPhotos = (source: FormPhoto['source']) => [
    {id: 'photo', source, relativePath: 'photo.jpg'},
  ];

  test('asks for a library photo with an automatic location', () => {
    expect(
      needsLocationConfirmation({...values, photos: createPhotos('library')}),
    ).toBe(true);
  });

  test('asks for an earlier date with an automatic location', () => {
    expect(
      needsLocationConfirmation({
        ...values,
        observedAt: '2026-08-14T10:00:00+01:00',
      }),
    ).toBe(true);
  });

  test('does not ask for a camera photo taken now', () => {
    expect(
      needsLocationConfirmation({...values, photos: createPhotos('camera')}),
    ).toBe(false);
  });

  test('does not ask again once confirmed', () => {
    const location = confirmLocation(GPS_LOCATION);

    expect(
      needsLocationConfirmation({
        ...values,
        location,
        photos: createPhotos('library'),
      }),
    ).toBe(false);
  });
});
