import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import firebaseConfig from '../../apps/mobile/firebase.json';
import type { Check } from './check';
import { PREBUILD_DIRECTORY } from './prebuild';

/** Added by expo-dev-client, whose build phase removes it from release builds. */
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

/** A build phase of React Native Firebase copies these from firebase.json into Info.plist. */
const EXPECTED_FIREBASE_SETTINGS = [
  ['analytics_collection_deactivated', true],
  ['analytics_idfv_collection_enabled', false],
  ['messaging_auto_init_enabled', false],
] as const;

function readPlist(fileName: string): Record<string, unknown> {
  const content = readFileSync(path.join(PREBUILD_DIRECTORY, 'ios/Plinth', fileName), 'utf8');
  return plist.parse(content) as Record<string, unknown>;
}

export function getIosChecks(): Check[] {
  const infoPlist = readPlist('Info.plist');
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  return [
    {
      description: 'iOS requests no protected resource, such as the microphone or tracking',
      actual: usageKeys.filter((key) => key !== DEV_CLIENT_USAGE_KEY),
      expected: [],
    },
    {
      description: 'iOS declares no background mode',
      actual: infoPlist.UIBackgroundModes,
      expected: undefined,
    },
    {
      description: 'iOS does not share the Documents directory, which holds the database',
      actual: infoPlist.UIFileSharingEnabled,
      expected: undefined,
    },
    {
      description: 'iOS has no entitlement, such as push or iCloud',
      actual: Object.keys(readPlist('Plinth.entitlements')),
      expected: [],
    },
    ...EXPECTED_FIREBASE_SETTINGS.map(([setting, expected]) => ({
      description: `iOS sets ${setting} to ${expected}`,
      actual: firebaseConfig['react-native'][setting],
      expected,
    })),
  ];
}
