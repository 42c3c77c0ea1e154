import { captureException, init, startSpan } from '@sentry/react-native';
import type { Monitoring } from './monitoring.ts';
import { redactEvent } from './redact-event.ts';

function initializeSentry(dsn: string): void {
  init({
    dsn,
    // Breadcrumbs hold request URLs, and native crash reports bypass beforeSend.
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    // Automatic spans hold request URLs too. The explicit ones are few enough to send them all.
    enableAutoPerformanceTracing: false,
    tracesSampleRate: 1,
    beforeSend: redactEvent,
    beforeSendTransaction: redactEvent,
  });
}

/** Without `dsn`, Sentry stays uninitialized and its functions send nothing. */
export function createSentryMonitoring(dsn: string | undefined): Monitoring {
  if (dsn) initializeSentry(dsn);
  return {
    captureError(error) {
      captureException(error);
    },
    traceOperation: (name, callback) => startSpan({ name, op: 'function' }, () => callback()),
  };
}
