import { StyleSheet, View } from 'react-native';
import { color, space } from '../../constants/tokens';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const ADVICE = [
  'Keep the whole product in view',
  'Get close, so it fills the photo',
  'Set it down: no hands',
  'Put a plain backdrop behind glass',
];

export function ShootingAdvice() {
  return (
    <Section label="For the best result" style={styles.list}>
      {ADVICE.map((advice) => (
        <View key={advice} style={styles.line}>
          <Icon name="tick" size={16} weight={2.2} color={color.primary} />
          <Text style={styles.words}>{advice}</Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
