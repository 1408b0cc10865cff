const { version } = require('./package.json');

const APPLICATION_ID = 'app.kinpurse.mobile';
const BRAND_COLOR = '#7C3AED';
const PAGE_COLORS = { light: '#FDFBFD', dark: '#0F071A' };

const PERMISSION_TEXTS = {
  en: {
    NSMicrophoneUsageDescription:
      'Kinpurse records your voice so that you can dictate a transaction.',
    NSFaceIDUsageDescription: 'Kinpurse uses Face ID to unlock the app.',
  },
  es: {
    NSMicrophoneUsageDescription: 'Kinpurse graba tu voz para que puedas dictar un movimiento.',
    NSFaceIDUsageDescription: 'Kinpurse usa Face ID para desbloquear la app.',
  },
  fr: {
    NSMicrophoneUsageDescription:
      'Kinpurse enregistre votre voix pour vous permettre de dicter une opération.',
    NSFaceIDUsageDescription: 'Kinpurse utilise Face ID pour déverrouiller l’app.',
  },
  el: {
    NSMicrophoneUsageDescription:
      'Το Kinpurse ηχογραφεί τη φωνή σας για να υπαγορεύετε συναλλαγές.',
    NSFaceIDUsageDescription:
      'Το Kinpurse χρησιμοποιεί το Face ID για να ξεκλειδώσει την εφαρμογή.',
  },
};

const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const isAppleSignInEnabled = process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true';

// Absolute, so that an Expo project in another directory can reuse this configuration.
const getAssetPath = (fileName) => require.resolve(`./assets/${fileName}`);

module.exports = {
  name: 'Kinpurse',
  slug: 'kinpurse',
  description: 'A household budget for couples and families.',
  scheme: 'kinpurse',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: getAssetPath('icon.png'),
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([language, ios]) => [language, { ios }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    usesAppleSignIn: isAppleSignInEnabled,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would give a second phone this one's device id and unsent entries.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    // Libraries and the project template declare these, but the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: getAssetPath('favicon.png') },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 96,
        backgroundColor: PAGE_COLORS.light,
        dark: { backgroundColor: PAGE_COLORS.dark },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS), supportsRTL: false }],
    [
      'expo-audio',
      {
        microphonePermission: PERMISSION_TEXTS.en.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: PERMISSION_TEXTS.en.NSFaceIDUsageDescription },
    ],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: BRAND_COLOR }],
    'expo-sqlite',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    isAppleSignInEnabled && 'expo-apple-authentication',
    googleIosClientId && [
      '@react-native-google-signin/google-signin',
      { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
    ],
  ].filter(Boolean),
};
