import {findEnclosingViewport} from '../../models/logbook-map';

const CORNWALL = {lat: 50, lng: -5};
const NORFOLK = {lat: 53, lng: 1};
const SYDNEY = {lat: -34, lng: 151};

test('no positions have no viewport', () => {
  expect(findEnclosingViewport([])).toBeNull();
});

test('one position gets a viewport with a positive span', () => {
  expect(findEnclosingViewport([CORNWALL])).toEqual({
    ...CORNWALL,
    latSpan: 0.1,
    lngSpan: 0.1,
  });
});

test('the viewport encloses nearby positions with a margin', () => {
  const viewport = findEnclosingViewport([CORNWALL, NORFOLK]);

  expect(viewport).toMatchObject({lat: 51.5, lng: -2});
  expect(viewport?.latSpan).toBeGreaterThan(3);
  expect(viewport?.lngSpan).toBeGreaterThan(6);
});

test('positions on another continent than the first are left out', () => {
  expect(findEnclosingViewport([SYDNEY, CORNWALL, NORFOLK])).toMatchObject(
    SYDNEY,
  );
});
