import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '../constants/tokens';
import { ChoiceCard } from './ui/ChoiceCard';
import { Text } from './ui/Text';

/** Picture cards in two columns. A choice is `{ id, picture, name, description }`. */
export function PictureGrid({ label, choices, chosenIds, onChoose, multiple }) {
  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
      {choices.map(({ id, picture, name, description }) => (
        <View key={id} style={styles.cell}>
          <ChoiceCard
            role={multiple ? 'checkbox' : 'radio'}
            chosen={chosenIds.includes(id)}
            onPress={() => onChoose(id)}
            style={styles.card}
          >
            <Image source={picture} accessibilityLabel="" draggable={false} style={styles.picture} />
            <View style={styles.words}>
              <Text variant="headline">{name}</Text>
              <Text variant="caption" ink="textMuted">
                {description}
              </Text>
            </View>
          </ChoiceCard>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { width: '50%', padding: space.md / 2 },
  card: { flexGrow: 1 },
  picture: {
    width: '100%',
    aspectRatio: 1,
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  words: { gap: space.xxs, padding: space.md, borderTopWidth: 1, borderTopColor: color.border },
});
