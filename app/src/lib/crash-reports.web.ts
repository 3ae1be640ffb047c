// @bugsnag/expo is for phones. The web app contacts no host but its own.
export function startCrashReports(): void {}

export function reportCrash(error: Error): void {
  console.error(error);
}
