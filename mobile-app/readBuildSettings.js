/**
 * Reads the settings that Expo inlines at build time, and throws an error that names every missing
 * one. Expo replaces only literal `process.env.EXPO_PUBLIC_*` expressions.
 */
export function readBuildSettings() {
  const missingNames = [];
  function requireSetting(name, value) {
    if (!value) missingNames.push(`EXPO_PUBLIC_${name}`);
    return value;
  }

  const options = {
    apiKey: requireSetting('FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    appId: requireSetting('FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    authDomain: requireSetting(
      'FIREBASE_AUTH_DOMAIN',
      process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    ),
    projectId: requireSetting('FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
  };
  if (missingNames.length > 0) {
    throw new Error(`Missing build settings: ${missingNames.join(', ')}. See docs/deployment.md.`);
  }

  return {
    firebase: {
      options,
      functionsRegion: process.env.EXPO_PUBLIC_FUNCTIONS_REGION || 'us-central1',
    },
    socialSignIn: {
      googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      isAppleEnabled: process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true',
    },
  };
}
