import * as Sentry from '@sentry/node';

export interface Monitoring {
  captureError(error: unknown): void;
  traceOperation<Result>(name: string, operation: () => Promise<Result>): Promise<Result>;
  flushEvents(): Promise<void>;
}

const FLUSH_TIMEOUT_MS = 2000;

/** Sends nothing when `dsn` is undefined. */
export function createSentryMonitoring(dsn: string | undefined): Monitoring {
  // The default integrations would attach URLs, headers, request bodies and SQL to events.
  Sentry.initWithoutDefaultIntegrations({
    dsn,
    enabled: dsn !== undefined,
    enableRuntimeChannelInjection: false,
    tracesSampleRate: 1,
    integrations: [
      Sentry.onUncaughtExceptionIntegration(),
      Sentry.onUnhandledRejectionIntegration(),
    ],
  });
  return {
    captureError(error) {
      Sentry.captureException(error);
    },
    traceOperation: (name, operation) => Sentry.startSpan({ name }, operation),
    async flushEvents() {
      await Sentry.flush(FLUSH_TIMEOUT_MS);
    },
  };
}
