export function MyTunesScreen(): null {
  return null;
}
