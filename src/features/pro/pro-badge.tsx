export function ProBadge(_: { feature: import('./service').ProFeature }) {
  return null;
}
