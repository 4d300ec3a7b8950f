import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';

/** `restore` holds the props of the Restore button. */
export function StoreLinks({ restore }) {
  const navigation = useNavigation();
  const open = (page) => () => navigation.navigate('Legal', { page });
  return (
    <View style={styles.links}>
      <Button variant="ghostOnDark" label="Restore" {...restore} />
      <Button variant="ghostOnDark" label="Terms" onPress={open('terms')} />
      <Button variant="ghostOnDark" label="Privacy" onPress={open('privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: 'auto', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
