export function createFakeCrashReporter() {
  const errors: unknown[] = [];
  return { errors, reportError: (error: unknown) => void errors.push(error) };
}
