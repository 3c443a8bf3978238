// In order of preference: a link can hold both its pin and the map's centre.
const POSITION_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:[?&](?:q|query|ll|coordinate)=|\/(?:place|search)\/)(-?[\d.]+)(?:,|%2C)(?:\+|%20)?(-?[\d.]+)/i,
  /(?:@|geo:)(-?[\d.]+),(-?[\d.]+)/,
  /#map=\d+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

/** Returns "lat;lng" if `text` is a Google, Apple, OpenStreetMap or geo: link, and otherwise `text`. */
export function extractFromMapLink(text: string): string {
  const match = POSITION_PATTERNS.map(pattern => pattern.exec(text)).find(
    Boolean,
  );
  return match ? `${match[1]};${match[2]}` : text;
}
