import type { Event } from '@sentry/react-native';

const REDACTED = '[redacted]';

const SENSITIVE_PATTERNS = {
  queryString: /\?[^\s=]+=\S*/g,
  emailAddress: /[^\s@"'<>=]{1,64}@[^\s@"'<>]+/g,
  // 256 bits are at least 43 characters; a UUID, which has 36, stays readable.
  authToken: /[\w-]{43,}/g,
  coordinate: /-?\b\d{1,3}\.\d{2,}\b/g,
  signInCode: /\b\d{3} ?\d{3}\b/g,
};

function redactText(text: string): string {
  return Object.values(SENSITIVE_PATTERNS).reduce(
    (result, pattern) => result.replace(pattern, REDACTED),
    text,
  );
}

/** Drops the fields of `event` that can hold arbitrary data, and redacts its free text. */
export function redactEvent<SentryEvent extends Event>(event: SentryEvent): SentryEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    message: event.message && redactText(event.message),
    transaction: event.transaction && redactText(event.transaction),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: exception.value && redactText(exception.value),
      })),
    },
    spans: event.spans?.map((span) => ({
      ...span,
      description: span.description && redactText(span.description),
      data: {},
    })),
  };
}
