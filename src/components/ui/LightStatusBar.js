import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** For a screen that is dark at the top. Screens stay mounted behind others, hence the focus. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
