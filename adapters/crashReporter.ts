import { captureException, type ErrorEvent, init, type StackFrame } from '@sentry/react-native';

import type { CrashReporter } from '@/lib/adapters/crashReporter';

const BUNDLE_FILENAME = /^app:\/\/\/[\w.]+\.(js)?bundle$/;
const IDENTIFIER = /^[\w$.<>?]+$/;

const keepIfMatching = (pattern: RegExp, text = '') => (pattern.test(text) ? text : undefined);

/** The stack parser can read a line of an error's message as a frame, so names are checked too. */
function buildFrame({ filename, function: functionName, lineno, colno, in_app }: StackFrame) {
  if (!keepIfMatching(BUNDLE_FILENAME, filename)) return {};
  return { filename, function: keepIfMatching(IDENTIFIER, functionName), lineno, colno, in_app };
}

/** Copies an allowlist of fields. An error's message is left out, because it can quote any data. */
function buildCrashReport(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk } = event;
  const { os, device } = event.contexts ?? {};
  const values = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type: keepIfMatching(IDENTIFIER, type) ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: stacktrace.frames?.map(buildFrame) },
  }));
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values },
  };
}

/** Without `dsn`, Sentry is never started and nothing leaves the device. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  init({
    dsn,
    beforeSend: buildCrashReport,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    sendDefaultPii: false,
    // The native SDKs send these without calling `beforeSend`.
    enableAppHangTracking: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableWatchdogTerminationTracking: false,
  });
  return { reportError: (error) => void captureException(error) };
}
