import type { Monitoring } from '@tune-tracker/server/adapters/monitoring.ts';

export const disabledMonitoring: Monitoring = {
  captureError: () => undefined,
  traceOperation: (_name, operation) => operation(),
  flushEvents: () => Promise.resolve(),
};
