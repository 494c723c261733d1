import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the Expo CLI without telemetry, and exits this process if it fails. */
export async function runExpo(args: string[], { isOnline = false } = {}): Promise<void> {
  const expoProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: isOnline ? '0' : '1', EXPO_NO_TELEMETRY: '1' },
  });
  process.once('SIGTERM', () => expoProcess.kill());
  const [exitCode] = await once(expoProcess, 'exit');
  if (exitCode !== 0) process.exit(exitCode ?? 1);
}
