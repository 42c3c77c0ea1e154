export type ListenPhase = 'idle' | 'requestingPermission' | 'recording' | 'identifying';

const LISTEN_PROBLEMS = [
  'permissionDenied',
  'microphoneUnavailable',
  'tooQuiet',
  'interrupted',
  'failed',
] as const;

/** The reason why a recording gave no result. */
export type ListenProblem = (typeof LISTEN_PROBLEMS)[number];

/** The state of the Listen machine, without the substates of "recording". */
export type ListenStatus = ListenPhase | ListenProblem;

export function isListenProblem(status: ListenStatus): status is ListenProblem {
  return LISTEN_PROBLEMS.some((problem) => problem === status);
}
