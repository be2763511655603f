export function ClimbPage(_: { inView: boolean }) {
  return null;
}
