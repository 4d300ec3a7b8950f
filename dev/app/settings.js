// A local backend listens on loopback, so a phone reaches it through the Metro server it loaded from.
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { SETTINGS as CONFIGURED } from '../../src/constants/settings';

export const SETTINGS =
  Platform.OS === 'web'
    ? CONFIGURED
    : { ...CONFIGURED, supabaseUrl: `http://${Constants.expoConfig.hostUri}/backend` };
