import { spawnSync } from 'node:child_process';

const OFFLINE = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/**
 * Runs a command and throws if it fails. With `capture`, gives its output instead of printing it.
 * @param {string} command
 * @param {string[]} args
 * @param {{ capture?: boolean }} [options]
 */
export function run(command, args, { capture = false } = {}) {
  const { status, stdout, error } = spawnSync(command, args, {
    stdio: ['ignore', capture ? 'pipe' : 'inherit', 'inherit'],
    env: { ...process.env, ...OFFLINE },
    encoding: 'utf8',
    maxBuffer: Infinity,
    // npm's commands are batch files there.
    shell: process.platform === 'win32',
  });
  if (status !== 0) {
    throw new Error(`Failed: ${command} ${args.join(' ')}`, { cause: error });
  }
  return stdout;
}
