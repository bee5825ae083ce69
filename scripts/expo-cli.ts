import { execFileSync, spawn, spawnSync, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// Without the headless flag, `expo start` downloads React Native DevTools.
export const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs an Expo command to its end, with no network access. It throws when the command fails. */
export function runExpo(
  projectDirectory: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
}

export function spawnExpo(commandArguments: string[], options: SpawnOptions): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...commandArguments], options);
}

/** Returns what evaluating the app configuration prints to standard error. */
export function getExpoConfigError(projectDirectory: string, environment: Record<string, string>): string {
  const env = { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment };
  return spawnSync(process.execPath, [EXPO_CLI_PATH, 'config'], { cwd: projectDirectory, env, encoding: 'utf8' })
    .stderr;
}
