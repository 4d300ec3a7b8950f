import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, size, space } from '../../constants/tokens';
import { Button } from './Button';
import { Text } from './Text';

/** A centered title after a round Back button, or a tab's large title over a hairline. */
export function Header({ title, action, isTab, onDark }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, isTab && styles.ruled, { paddingTop: top + space.sm }]}>
      {!isTab && (
        <Button
          variant={onDark ? 'iconOnDark' : 'icon'}
          icon="back"
          label="Back"
          onPress={() => navigation.goBack()}
        />
      )}
      <Text
        variant={isTab ? 'display' : 'title'}
        ink={onDark ? 'onDark' : 'text'}
        role="heading"
        centered={!isTab}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  ruled: { borderBottomWidth: 1, borderBottomColor: color.border },
  title: { flex: 1 },
  action: { minWidth: size.target, minHeight: size.target },
});
