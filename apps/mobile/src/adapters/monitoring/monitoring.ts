/** Crash and performance reporting. A failure to report is silent. */
export interface Monitoring {
  captureError: (error: unknown) => void;
  /** Measures `callback` as a span and passes its result or rejection through. */
  traceOperation: <Result>(name: string, callback: () => Promise<Result>) => Promise<Result>;
}
