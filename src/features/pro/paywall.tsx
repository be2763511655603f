export function Paywall() {
  return null;
}
