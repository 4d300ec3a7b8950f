import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The Store's main button, under a `note`: the terms of the payment, or why it cannot be made now. */
export function PurchaseBar({ note, ...button }) {
  return (
    <>
      <Text variant="caption" ink="onDarkMuted" centered>
        {note}
      </Text>
      <View style={button.disabled && styles.dimmed}>
        <Button large {...button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A disabled button is pale, which on this ground would make it the brightest thing.
  dimmed: { opacity: 0.55 },
});
