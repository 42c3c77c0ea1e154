export function LiveLogScreen(): null {
  return null;
}
