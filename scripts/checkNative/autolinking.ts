import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Check } from './check';
import { APP_DIRECTORY } from './prebuild';

const MODULES_DIRECTORY = path.join(APP_DIRECTORY, 'modules');

type Platform = 'apple' | 'android';

interface ModuleConfig extends Partial<Record<Platform, { modules: string[] }>> {
  platforms: Platform[];
}

interface AppleResolution {
  modules: { modules: { class: string }[] }[];
}

interface AndroidResolution {
  modules: { projects?: { sourceDir: string; modules: { classifier: string }[] }[] }[];
}

interface ReactNativeResolution {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runAutolinking<Output>(command: string, platform: Platform): Output {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  const output = execFileSync('npx', commandArguments, { cwd: APP_DIRECTORY, encoding: 'utf8' });
  return JSON.parse(output) as Output;
}

/** Returns what CocoaPods and Gradle would link into the app. */
export function resolveLinkedModules() {
  const appleModules = runAutolinking<AppleResolution>('resolve', 'apple').modules;
  const androidModules = runAutolinking<AndroidResolution>('resolve', 'android').modules;
  const { dependencies } = runAutolinking<ReactNativeResolution>('react-native-config', 'android');
  const expoProjects = androidModules.flatMap(({ projects = [] }) => projects);
  const reactNativeProjects = Object.values(dependencies).map(({ platforms }) => platforms.android);

  return {
    classNames: {
      apple: appleModules.flatMap(({ modules }) => modules.map((module) => module.class)),
      android: expoProjects.flatMap(({ modules }) => modules.map((module) => module.classifier)),
    },
    androidDirectories: [...expoProjects, ...reactNativeProjects].map(({ sourceDir }) => sourceDir),
  };
}

export function getLocalModuleChecks(linkedClassNames: Record<Platform, string[]>): Check[] {
  const entries = readdirSync(MODULES_DIRECTORY, { withFileTypes: true });
  return entries
    .filter((entry) => entry.isDirectory())
    .flatMap(({ name }) => {
      const configPath = path.join(MODULES_DIRECTORY, name, 'expo-module.config.json');
      const config = JSON.parse(readFileSync(configPath, 'utf8')) as ModuleConfig;
      return config.platforms.map((platform) => ({
        description: `Autolinking finds ${name} for ${platform}`,
        actual: config[platform]?.modules.every((className) =>
          linkedClassNames[platform].includes(className),
        ),
        expected: true,
      }));
    });
}
