export function AutoSegmentSettings() {
  return null;
}
