import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { AppName } from '@mantel/dev-common/ports';
import { EXPO_ENVIRONMENT } from '../../dev/expoServer';

export function runExpo(projectDirectory: string, commandLine: string): string {
  return execFileSync('npx', ['expo', ...commandLine.split(' ')], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Compiles the release entry point of `app` to Hermes bytecode, in its `dist` directory. */
export function exportReleaseBundles(app: AppName): void {
  runExpo(app, 'export --platform ios --platform android --source-maps');
}

export function getBundlePath(app: AppName, platform: string): string {
  const directory = join(app, 'dist/_expo/static/js', platform);
  return join(directory, readdirSync(directory).find((name) => name.endsWith('.hbc')) ?? '');
}
