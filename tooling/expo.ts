import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

export const APP_FOLDER = 'apps/mobile';
const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line on the app, with no call to Expo's own servers. */
export async function expo(args: string[], env: Record<string, string> = {}): Promise<void> {
  const child = spawn(process.execPath, [CLI, ...args], {
    cwd: APP_FOLDER,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  const [status] = (await once(child, 'exit')) as [number | null];
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed.`);
}
