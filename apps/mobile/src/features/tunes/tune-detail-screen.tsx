export function TuneDetailScreen(): null {
  return null;
}
