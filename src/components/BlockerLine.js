import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { space } from '../constants/tokens';
import { Announced } from './ui/Announced';
import { Button } from './ui/Button';
import { Text } from './ui/Text';

/** Says why credits cannot be spent, and offers more when that is the reason. */
export function BlockerLine({ blocker: { reason, needsCredits } }) {
  const navigation = useNavigation();
  return (
    <Announced message={reason} style={styles.line}>
      <Text ink="textMuted" centered={!needsCredits} style={styles.reason}>
        {reason}
      </Text>
      {needsCredits && (
        <Button variant="outline" label="Get credits" onPress={() => navigation.navigate('Store')} />
      )}
    </Announced>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  reason: { flex: 1 },
});
