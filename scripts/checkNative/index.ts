/**
 * Generates the native projects, and checks their privacy settings and the local modules.
 * Usage: npm run check:native
 */
import { isDeepStrictEqual } from 'node:util';

import { getAndroidChecks } from './android';
import { getLocalModuleChecks, resolveLinkedModules } from './autolinking';
import type { Check } from './check';
import { getIosChecks } from './ios';
import { deleteNativeProjects, generateNativeProjects } from './prebuild';

function reportCheck({ description, actual, expected }: Check): void {
  if (isDeepStrictEqual(actual, expected)) {
    console.log(`PASS ${description}`);
  } else {
    console.error('FAIL %s: expected %j, received %j', description, expected, actual);
    process.exitCode = 1;
  }
}

async function checkNativeProjects() {
  try {
    generateNativeProjects();
    const { classNames, androidDirectories } = resolveLinkedModules();
    const androidChecks = await getAndroidChecks(androidDirectories);
    [...androidChecks, ...getIosChecks(), ...getLocalModuleChecks(classNames)].forEach(reportCheck);
  } finally {
    deleteNativeProjects();
  }
}

void checkNativeProjects();
