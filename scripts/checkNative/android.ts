import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import type { Check } from './check';
import { PREBUILD_DIRECTORY } from './prebuild';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const APP_PROJECT_DIRECTORY = path.join(PREBUILD_DIRECTORY, 'android/app');
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const RULES_PATH = 'src/main/res/xml/data_extraction_rules.xml';

/** docs/privacy.md gives the reason for each. */
const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

/** Push and advertising permissions of Google's Maven artifacts, which only Gradle downloads. */
const MAVEN_PERMISSIONS = [
  'android.permission.ACCESS_ADSERVICES_AD_ID',
  'android.permission.ACCESS_ADSERVICES_ATTRIBUTION',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.AD_ID',
];

const BACKUP_MODES = ['cloud-backup', 'device-transfer'];
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const DISABLED_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/** Merges as Gradle does: the permissions of every manifest, less those that the app removes. */
async function getMergedPermissions(
  appManifest: AndroidConfig.Manifest.AndroidManifest,
  libraryDirectories: string[],
): Promise<string[]> {
  const libraryManifests = await Promise.all(
    libraryDirectories
      .map((directory) => path.join(directory, MANIFEST_PATH))
      .filter(existsSync)
      .map(readAndroidManifestAsync),
  );
  const permissions = new Set([
    ...[appManifest, ...libraryManifests].flatMap(AndroidConfig.Permissions.getPermissions),
    ...MAVEN_PERMISSIONS,
  ]);
  for (const { $: attributes } of appManifest.manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  return [...permissions];
}

export async function getAndroidChecks(libraryDirectories: string[]): Promise<Check[]> {
  const manifest = await readAndroidManifestAsync(path.join(APP_PROJECT_DIRECTORY, MANIFEST_PATH));
  const applicationAttributes = getMainApplicationOrThrow(manifest).$;
  const permissions = await getMergedPermissions(manifest, libraryDirectories);
  const rulesFile = await XML.readXMLAsync({ path: path.join(APP_PROJECT_DIRECTORY, RULES_PATH) });
  const rules = rulesFile['data-extraction-rules'] as XML.XMLObject;

  return [
    {
      description: 'Android requests no permission outside ALLOWED_PERMISSIONS',
      actual: permissions.filter((permission) => !ALLOWED_PERMISSIONS.includes(permission)),
      expected: [],
    },
    {
      description: 'Android disables backups',
      actual: applicationAttributes['android:allowBackup'],
      expected: 'false',
    },
    {
      description: 'Android applies the data extraction rules',
      actual: applicationAttributes['android:dataExtractionRules'],
      expected: '@xml/data_extraction_rules',
    },
    ...BACKUP_MODES.map((mode) => ({
      description: `Android excludes all app storage from ${mode}`,
      // The XML parser returns objects without a prototype, which never equal a literal.
      actual: structuredClone(rules[mode]),
      expected: [{ exclude: BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) }],
    })),
    ...DISABLED_FLAGS.map((flag) => ({
      description: `Android sets ${flag} to false`,
      actual: getMainApplicationMetaDataValue(manifest, flag),
      expected: 'false',
    })),
  ];
}
