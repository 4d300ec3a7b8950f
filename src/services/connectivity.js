import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { SETTINGS } from '../constants/settings';

export function watchOnline(listener) {
  // Left alone, NetInfo would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${SETTINGS.supabaseUrl}/auth/v1/settings`,
    reachabilityMethod: 'GET',
    reachabilityHeaders: { apikey: SETTINGS.supabaseAnonKey },
    reachabilityTest: async () => true,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}

export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
  return () => subscription.remove();
}
