export function ListenScreen(): null {
  return null;
}
