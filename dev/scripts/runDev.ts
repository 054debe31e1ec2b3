import { uniq } from 'es-toolkit';

import { DEV_PORTS, type Endpoints } from '../endpoints';
import { startWithCleanup } from '../stack/cleanup';
import { LOOPBACK_HOST, probePort } from '../stack/ports';
import { getDatabaseUrl } from '../stack/postgres';
import { OUTPUT_DIRECTORY, startExpoCommand, waitForUrl } from '../stack/processes';
import { getRedisUrl } from '../stack/redis';
import { seedTestAccounts, TEST_ACCOUNTS } from '../stack/seedTestAccounts';
import { startStack, type Stack } from '../stack/startStack';

const host = process.env.DEV_HOST || LOOPBACK_HOST;

function getMetroUrl(hostname: string): string {
  return `http://${hostname}:${DEV_PORTS.metro}`;
}

function startDevStack(): Promise<Stack> {
  return startWithCleanup(async (addCleanup) => {
    await probePort(DEV_PORTS.metro);
    const stack = await startStack({
      databaseUrl: getDatabaseUrl(),
      redisUrl: getRedisUrl(),
      dataDirectory: OUTPUT_DIRECTORY,
      output: process.stdout,
      host,
      ports: DEV_PORTS,
      corsOrigins: uniq(['localhost', LOOPBACK_HOST, host]).map(getMetroUrl),
    });
    addCleanup(stack.stop);

    const hostType = host === LOOPBACK_HOST ? 'localhost' : 'lan';
    const metro = startExpoCommand(
      ['start', `--host=${hostType}`, `--port=${DEV_PORTS.metro}`],
      process.stdout,
    );
    addCleanup(metro.stop);

    const exited = Promise.race([stack.exited, metro.exited]);
    const metroReady = waitForUrl(`${getMetroUrl('localhost')}/status`, metro);
    await Promise.race([Promise.all([seedTestAccounts(stack), metroReady]), exited]);
    return { ...stack, exited };
  });
}

function printSummary({ apiUrl, standInsUrl }: Endpoints): void {
  const accountLines = TEST_ACCOUNTS.map(
    ({ label, credentials }) =>
      `  ${label.padEnd(9)}${credentials.email.padEnd(22)}${credentials.password}`,
  );
  console.log(`
Cartlight is running. Press Ctrl-C to stop.

  Preview  ${getMetroUrl('localhost')}
  API      ${apiUrl}
  Mailbox  ${standInsUrl}/mailbox

Test accounts
${accountLines.join('\n')}
`);
}

async function runDev(): Promise<void> {
  // The listeners stay, because npm forwards the terminal's signal a second time.
  const stopRequested = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  const stack = await startDevStack();
  printSummary(stack);
  await Promise.race([stopRequested, stack.exited]).finally(stack.stop);
}

runDev().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
