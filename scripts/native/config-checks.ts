import { existsSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';

const EXPECTED_FONT_FILES = [
  'Figtree_400Regular.ttf',
  'Figtree_600SemiBold.ttf',
  'Figtree_700Bold.ttf',
  'Fraunces_400Regular.ttf',
  'Fraunces_600SemiBold.ttf',
];

// Gradle merges the libraries' own manifests later; docs/releasing.md lists the final set.
const EXPECTED_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
];

const REQUIRED_BLOCKED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** The output of `expo config --type introspect`, which has the config plugins applied. */
export interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
      android: { manifest: AndroidConfig.Manifest.AndroidManifest };
    };
  };
}

type Check = [description: string, actual: unknown, expected: unknown];

function isExistingFile(path: unknown): boolean {
  return typeof path === 'string' && existsSync(path);
}

function getPluginOption(config: ExpoConfig, pluginName: string, optionName: string): unknown {
  const plugin = config.plugins?.find((entry) => entry[0] === pluginName);
  return plugin?.[1]?.[optionName];
}

function getImageChecks(config: ExpoConfig): Check[] {
  const imagePaths = {
    icon: config.icon,
    'adaptive icon': config.android?.adaptiveIcon?.foregroundImage,
    'monochrome icon': config.android?.adaptiveIcon?.monochromeImage,
    'notification icon': getPluginOption(config, 'expo-notifications', 'icon'),
    'splash image': getPluginOption(config, 'expo-splash-screen', 'image'),
  };
  return Object.entries(imagePaths).map(([name, path]) => [
    `${name} exists`,
    isExistingFile(path),
    true,
  ]);
}

function getIosChecks(config: IntrospectedConfig): Check[] {
  const { infoPlist, entitlements } = config._internal.modResults.ios;
  return [
    ['iOS entitlements', entitlements, {}],
    ['iOS background modes', infoPlist.UIBackgroundModes, ['audio']],
    ['iOS fonts', infoPlist.UIAppFonts, EXPECTED_FONT_FILES],
    ['Face ID text is set', Boolean(infoPlist.NSFaceIDUsageDescription), true],
    ['photo library text is set', Boolean(infoPlist.NSPhotoLibraryUsageDescription), true],
  ];
}

function getAndroidChecks(config: IntrospectedConfig): Check[] {
  const { manifest } = config._internal.modResults.android;
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const permissions = (manifest.manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const getPermissionNames = (isBlocked: boolean): string[] =>
    permissions
      .filter((permission) => (permission['tools:node'] === 'remove') === isBlocked)
      .map((permission) => permission['android:name'])
      .sort();
  const blockedNames = getPermissionNames(true);
  const firebaseAutoInit = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
    manifest,
    'firebase_messaging_auto_init_enabled',
  );

  return [
    ['Android permissions', getPermissionNames(false), EXPECTED_PERMISSIONS],
    ...REQUIRED_BLOCKED_PERMISSIONS.map((name): Check => [
      `${name} is blocked`,
      blockedNames.includes(name),
      true,
    ]),
    ['android:allowBackup', application.$['android:allowBackup'], 'false'],
    [
      'android:dataExtractionRules',
      application.$['android:dataExtractionRules'],
      '@xml/secure_store_data_extraction_rules',
    ],
    ['Firebase auto-initialisation', firebaseAutoInit, 'false'],
    [
      'Android foreground services',
      application.service?.map(({ $ }) => $['android:foregroundServiceType']),
      ['mediaPlayback'],
    ],
  ];
}

/** Returns one message for each release requirement that `config` does not meet. */
export function findConfigViolations(config: IntrospectedConfig): string[] {
  const checks: Check[] = [
    ['name', config.name, 'Wellbeing'],
    ...getImageChecks(config),
    ...getIosChecks(config),
    ...getAndroidChecks(config),
  ];
  return checks
    .filter(([, actual, expected]) => !isDeepStrictEqual(actual, expected))
    .map(
      ([description, actual, expected]) =>
        `${description}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`,
    );
}
