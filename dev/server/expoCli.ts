import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

type Workspace = 'dev' | 'frontend';

export function spawnExpo(
  workspace: Workspace,
  args: string[],
  env: Record<string, string | undefined> = {},
  stdio: SpawnOptions['stdio'] = ['ignore', 'pipe', 'inherit'],
): ChildProcess {
  const cwd = new URL(`../../${workspace}`, import.meta.url);
  return spawn(process.execPath, [CLI_PATH, ...args], {
    cwd,
    stdio,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
  });
}

/** Runs an Expo command to completion and returns its output. */
export async function runExpo(
  workspace: Workspace,
  args: string[],
  env?: Record<string, string | undefined>,
): Promise<string> {
  const expo = spawnExpo(workspace, args, env);
  let output = '';
  expo.stdout?.setEncoding('utf8').on('data', (text: string) => (output += text));
  await once(expo, 'close');
  if (expo.exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with ${expo.exitCode}\n${output}`);
  return output;
}
