import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// Each variant installs beside the others, and only `production` can be uploaded to a store.
const APPLICATION_IDS: Record<string, string> = {
  development: 'org.wellbeingtoolkit.app.development',
  preview: 'org.wellbeingtoolkit.app.preview',
  production: 'org.wellbeingtoolkit.app',
};

const variant = process.env.APP_VARIANT ?? 'development';
const applicationId = APPLICATION_IDS[variant];
if (!applicationId) {
  throw new RangeError(`APP_VARIANT must be development, preview or production, got ${variant}`);
}
const isDevelopment = variant === 'development';

const COLORS = { primary: '#11615F', lightBackground: '#F5F4EF', darkBackground: '#0B1A20' };

const FONT_FILES = [
  '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf',
  '@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf',
  '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf',
  '@expo-google-fonts/fraunces/400Regular/Fraunces_400Regular.ttf',
  '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
];

// Libraries declare these, and the app does not use them.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  // Launcher badges, from expo-notifications' ShortcutBadger dependency.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  // The lock screen shows this name on every notification, so it does not mention recovery.
  name: 'Wellbeing',
  slug: 'wellbeing',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app_icon.png',
  primaryColor: COLORS.primary,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    infoPlist: {
      // App Store upload requires this because react-native-share links the photo library.
      NSPhotoLibraryUsageDescription: 'Wellbeing does not read or save your photos.',
    },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive_icon.png',
      monochromeImage: './assets/icons/monochrome_icon.png',
      backgroundColor: COLORS.primary,
    },
    // A development build needs INTERNET to reach Metro.
    blockedPermissions: isDevelopment
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'],
  },
  plugins: [
    './plugins/with-local-notifications-only',
    ['expo-notifications', { icon: './assets/icons/notification_icon.png', color: COLORS.primary }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ['expo-font', { fonts: FONT_FILES }],
    ['expo-local-authentication', { faceIDPermission: 'Use Face ID to unlock Wellbeing.' }],
    // Its backup rules exclude the records from Android's device-to-device transfer.
    ['expo-secure-store', { configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash_icon.png',
        imageWidth: 160,
        backgroundColor: COLORS.lightBackground,
        dark: { image: './assets/icons/splash_icon.png', backgroundColor: COLORS.darkBackground },
      },
    ],
    [
      'react-native-video',
      {
        enableBackgroundAudio: true,
        enableNotificationControls: true,
        androidExtensions: {
          useExoplayerDash: false,
          useExoplayerHls: false,
          useExoplayerRtsp: false,
          useExoplayerSmoothStreaming: false,
        },
      },
    ],
  ],
};

export default config;
