import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { color, radius, space, type } from '../../constants/tokens';
import { useBalance } from '../../stores/account';
import { Button } from '../ui/Button';
import { Placeholder } from '../ui/Placeholder';
import { Text } from '../ui/Text';

export function BalanceCard() {
  const navigation = useNavigation();
  const balance = useBalance();
  return (
    <View style={styles.card}>
      <View accessible>
        <Text variant="section" ink="deep">
          Credits
        </Text>
        {balance === null ? (
          <Placeholder style={styles.unknown} />
        ) : (
          <Text variant="hero" testID="balance">
            {balance}
          </Text>
        )}
      </View>
      <Button icon="plus" label="Get credits" onPress={() => navigation.navigate('Store')} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: color.primaryWash,
  },
  unknown: { width: 64, height: type.hero.lineHeight - space.sm, marginTop: space.sm },
});
