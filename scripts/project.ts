import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export function resolveProjectPath(relativePath: string): string {
  return path.join(PROJECT_ROOT, relativePath);
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

export function writeProjectFile(relativePath: string, content: string | Buffer): void {
  const absolutePath = resolveProjectPath(relativePath);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, content);
}

/** Runs `executable` in the project root and returns its stdout. Throws on a non-zero exit code. */
export function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export function runNodeScript(scriptPath: string, args: string[]): string {
  return runCommand(process.execPath, [scriptPath, ...args]);
}

/** Sets a failing exit code unless `errors` is empty. Xcode shows lines that start with "error:". */
export function reportResult(checkName: string, errors: string[]): void {
  if (errors.length === 0) {
    console.log(`ok: ${checkName}`);
    return;
  }
  for (const error of errors) console.error(`error: ${checkName}: ${error}`);
  process.exitCode = 1;
}
