import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { runCommand } from '../apps/server/src/commands/run-command';
import { loadEnvironmentFile } from '../apps/server/src/config';
import { createLogger } from '../apps/server/src/logger';
import { waitForShutdownSignal } from '../apps/server/src/shutdown-signal';
import { startLocalServer, type LocalServerOptions } from '../apps/server/test/support/local-server';
import { OFFLINE_ENVIRONMENT, spawnExpo } from '../scripts/expo-cli';
import { DEMO_PASSWORD, FEATURED_DEMO_ACCOUNTS } from './demo/demo-team';
import { prepareDatabase } from './prepare-database';

const MEDIA_DIRECTORY = '.data/media';
const MAX_LISTED_MESSAGE_COUNT = 10;

function getLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

/** Lists the latest mail and pushes, which development sends nowhere. */
const registerSentMessagesRoute: LocalServerOptions['registerRoutes'] = (app, { inbox, pushSender }) => {
  app.get('/dev/sent-messages', async () => [
    ...inbox.mails
      .slice(-MAX_LISTED_MESSAGE_COUNT)
      .reverse()
      .map(({ to, subject, text }) => `Mail to ${to}: ${subject}\n\n${text}`),
    ...pushSender.sentMessages
      .slice(-MAX_LISTED_MESSAGE_COUNT)
      .reverse()
      .map(({ payload }) => `Push: ${payload.title}`),
  ]);
};

function printInstructions(apiUrl: string, previewUrl: string | undefined): void {
  console.log('\nCar Wash Staff');
  if (previewUrl) console.log(`  Preview    ${previewUrl}  (the first load takes about a minute)`);
  console.log(`  API        ${apiUrl}\n  Sent mail  ${apiUrl}/dev/sent-messages`);
  console.log(`\nDemo accounts (password: ${DEMO_PASSWORD})`);
  for (const { email, description } of FEATURED_DEMO_ACCOUNTS) console.log(`  ${email.padEnd(22)}${description}`);
  console.log('\nPress Ctrl-C to stop.\n');
}

await runCommand(async () => {
  loadEnvironmentFile();
  const isPreview = process.argv[2] === 'preview';
  const metroPort = process.env.METRO_PORT ?? '8081';
  const previewUrl = isPreview ? `http://localhost:${metroPort}/` : undefined;
  const databaseUrl = await prepareDatabase(MEDIA_DIRECTORY);

  const server = await startLocalServer({
    databaseUrl,
    mediaDirectory: MEDIA_DIRECTORY,
    logger: createLogger('warn'),
    port: Number(process.env.PORT ?? 3000),
    // A phone reaches the API over the local network.
    ...(isPreview
      ? { host: 'localhost', appUrl: previewUrl }
      : { host: '0.0.0.0', publicHost: getLocalNetworkAddress() }),
    registerRoutes: registerSentMessagesRoute,
  });
  await server.startJobs();

  const metro = isPreview
    ? spawnExpo(['start', '--port', metroPort], {
        cwd: 'dev/preview',
        env: { ...process.env, ...OFFLINE_ENVIRONMENT, EXPO_PUBLIC_API_URL: server.url },
        stdio: ['ignore', 'inherit', 'inherit'],
      })
    : spawnExpo(['start', '--dev-client', '--port', metroPort], {
        cwd: 'apps/mobile',
        env: { ...process.env, API_URL: server.url, APP_VARIANT: 'development' },
        stdio: 'inherit',
      });
  const metroExit = once(metro, 'exit');
  printInstructions(server.url, previewUrl);

  await Promise.race([waitForShutdownSignal(), metroExit]);
  metro.kill();
  await metroExit;
  await server.stop();
});
