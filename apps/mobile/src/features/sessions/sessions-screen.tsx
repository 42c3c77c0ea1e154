export function SessionsScreen(): null {
  return null;
}
