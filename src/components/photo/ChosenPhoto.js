import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { color, radius, shadow, space } from '../../constants/tokens';
import { boxPosition } from '../../utils/productBox';
import { Button } from '../ui/Button';
import { FittedPhoto } from './FittedPhoto';
import { Spotlight } from './Spotlight';

// Leaves room for a warning, the rights checkbox and Continue.
const SHARE_OF_SCREEN = 0.29;

export function ChosenPhoto({ photo, productBox, onRemove }) {
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.card, { height: Math.round(height * SHARE_OF_SCREEN) }]}>
      <FittedPhoto photo={photo} label={productBox ? 'Your photo, with the product marked' : 'Your photo'}>
        {() => productBox && <Spotlight position={boxPosition(productBox)} />}
      </FittedPhoto>
      <Button variant="icon" icon="trash" label="Remove photo" onPress={onRemove} style={styles.remove} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: color.surfaceStrong },
  remove: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    backgroundColor: color.page,
    boxShadow: shadow.raised,
  },
});
