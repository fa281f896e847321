import NetInfo from '@react-native-community/netinfo';

export function watchNetwork(onChange: (hasNetwork: boolean) => void) {
  // NetInfo would otherwise poll an address of Google's. Firestore's own connection tells us more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
