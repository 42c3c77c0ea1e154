export function ListenToLogScreen(): null {
  return null;
}
