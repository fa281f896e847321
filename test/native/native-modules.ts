// Jest has no native side, so each library gets the mock that it ships.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
// Expo Router's testing library asks for this module by its own name.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  createAnimatedPropAdapter: jest.fn(),
  defineAnimation: jest.fn(),
  useReducedMotion: () => true,
}));

// These ship none that loads without a native module.
jest.mock('expo-audio', () => {
  const recorder = {};
  return {
    RecordingPresets: { HIGH_QUALITY: {} },
    useAudioRecorder: () => recorder,
    getRecordingPermissionsAsync: async () => ({ granted: true }),
  };
});
jest.mock('expo-video', () => {
  const player = { status: 'readyToPlay', addListener: () => ({ remove() {} }), pause() {} };
  return { VideoView: 'VideoView', useVideoPlayer: () => player };
});
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
