import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius } from '../../constants/tokens';

/** A bordered card with a hairline between its children. */
export function Group({ children, style, ...props }) {
  return (
    <View style={[styles.group, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderWidth: 1, borderColor: color.border, borderRadius: radius.card, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderTopColor: color.border },
});
