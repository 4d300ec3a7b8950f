import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** `restore` holds the props of the Restore button. */
export function FinePrint({ terms, restore }) {
  const navigation = useNavigation();
  const open = (page) => () => navigation.navigate('Legal', { page });
  return (
    <View style={styles.finePrint}>
      {terms && (
        <Text variant="caption" ink="onDarkMuted" centered>
          {terms}
        </Text>
      )}
      <View style={styles.links}>
        <Button variant="ghostOnDark" label="Restore" {...restore} />
        <Button variant="ghostOnDark" label="Terms" onPress={open('terms')} />
        <Button variant="ghostOnDark" label="Privacy" onPress={open('privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  finePrint: { marginTop: 'auto' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
