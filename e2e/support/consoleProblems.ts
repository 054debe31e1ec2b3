import type { BrowserContext } from '@playwright/test';

/** Chromium logs every failed request, and tests provoke those on purpose. */
const FAILED_REQUEST_PATTERN = /^(Failed to load resource|WebSocket connection to .* failed)/;

/** Appends the console warnings, console errors and uncaught errors of `context` to `problems`. */
export function collectConsoleProblems(context: BrowserContext, problems: string[]): void {
  context.on('console', (message) => {
    const isProblem = message.type() === 'warning' || message.type() === 'error';
    if (isProblem && !FAILED_REQUEST_PATTERN.test(message.text())) problems.push(message.text());
  });
  context.on('weberror', (webError) => {
    problems.push(webError.error().stack ?? String(webError.error()));
  });
}
