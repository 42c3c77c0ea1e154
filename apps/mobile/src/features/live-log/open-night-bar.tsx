export function OpenNightBar(): null {
  return null;
}
