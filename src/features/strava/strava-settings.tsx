export function StravaSettings() {
  return null;
}
