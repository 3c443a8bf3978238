export interface Position {
  lat: number;
  lng: number;
}

export interface LocationFix extends Position {
  accuracyM: number;
  timestampMs: number;
}

/** A map's centre and its visible extent in degrees. */
export interface Viewport extends Position {
  latSpan: number;
  lngSpan: number;
}
