import { StyleSheet } from 'react-native';
import { color, radius, space } from '../../constants/tokens';
import { Announced } from '../ui/Announced';
import { Loader } from '../ui/Loader';
import { Text } from '../ui/Text';

const MESSAGE = 'Preparing your photo…';

export function PreparingCover() {
  return (
    <Announced message={MESSAGE} style={styles.cover}>
      <Loader size={32} />
      <Text ink="textOnWash">{MESSAGE}</Text>
    </Announced>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    // A hair larger than what it covers, whose corners would show through.
    inset: -1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.card,
    backgroundColor: color.surfaceStrong,
  },
});
