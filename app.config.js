const { colors } = require('./src/constants/tokens.json');

// The host of the web app. Links to it open in the installed app.
const linkHost = process.env.LINTEL_APP_URL && new URL(process.env.LINTEL_APP_URL).hostname;
const appId = process.env.LINTEL_APP_ID ?? 'studio.lintel.app';
const asset = (name) => require.resolve(`./assets/${name}.png`);

module.exports = {
  name: 'Lintel',
  slug: 'lintel',
  version: require('./package.json').version,
  // Google's sign-in returns to the app under its id.
  scheme: ['lintel', appId],
  icon: asset('icon'),
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  platforms: ['ios', 'android', 'web'],
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
  },
  android: {
    package: appId,
    // A backup would carry the session and the studio's records off the device.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: asset('mark'), backgroundColor: colors.page },
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            // Not every path, or a sign-in in the phone's browser would be pulled into the app.
            data: [
              { scheme: 'https', host: linkHost, pathPrefix: '/s/' },
              { scheme: 'https', host: linkHost, path: '/studios' },
            ],
          },
        ]
      : [],
  },
  web: { bundler: 'metro', output: 'single', favicon: asset('favicon'), themeColor: colors.page },
  plugins: [
    'expo-router',
    'expo-video',
    'expo-apple-authentication',
    ['expo-splash-screen', { image: asset('mark'), imageWidth: 200, backgroundColor: colors.page }],
    [
      'expo-audio',
      {
        microphonePermission:
          'Lintel records what you say to the assistant while you hold the mic.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Lintel uses the photos you choose for renders, site notes and messages.',
        cameraPermission: 'Lintel uses the camera to photograph rooms and sites.',
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};
