export function NightDetailScreen(): null {
  return null;
}
