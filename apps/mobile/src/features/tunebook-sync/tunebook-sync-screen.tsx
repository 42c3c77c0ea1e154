export function TunebookSyncScreen(): null {
  return null;
}
