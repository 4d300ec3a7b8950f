import { Linking } from 'react-native';
import { Button } from './ui/Button';

export function OpenSettingsButton() {
  return <Button variant="outline" label="Open Settings" onPress={() => Linking.openSettings()} />;
}
