export function SessionEditScreen(): null {
  return null;
}
