import { View } from 'react-native';
import { space } from '../../constants/tokens';
import { Text } from './Text';

export function Section({ label, children, style }) {
  return (
    <View style={[{ gap: space.md }, style]}>
      <Text variant="section" ink="textMuted" role="heading" aria-level={2}>
        {label}
      </Text>
      {children}
    </View>
  );
}
