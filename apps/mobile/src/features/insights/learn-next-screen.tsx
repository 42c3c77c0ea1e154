export function LearnNextScreen(): null {
  return null;
}
