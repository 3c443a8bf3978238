export function NearbyReports(): null {
  return null;
}
