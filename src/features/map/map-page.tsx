export function MapPage(_: { inView: boolean }) {
  return null;
}
