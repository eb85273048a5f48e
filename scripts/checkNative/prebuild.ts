import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = path.join(__dirname, '../../apps/mobile');
/** Ignored by Git, and below the app so that packages resolve as they do for the app. */
export const PREBUILD_DIRECTORY = path.join(APP_DIRECTORY, '.expo/check-native');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

export function deleteNativeProjects(): void {
  rmSync(PREBUILD_DIRECTORY, { recursive: true, force: true });
}

/** Prebuilds a copy of the app, so its own Firebase files and native projects are not touched. */
export function generateNativeProjects(): void {
  deleteNativeProjects();
  cpSync(path.join(APP_DIRECTORY, 'test/firebase'), PREBUILD_DIRECTORY, { recursive: true });
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, input), path.join(PREBUILD_DIRECTORY, input), {
      recursive: true,
    });
  }
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: PREBUILD_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
