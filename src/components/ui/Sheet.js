import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, radius, size, space } from '../../constants/tokens';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function Sheet({ visible, title, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      style={{ justifyContent: 'flex-end', paddingTop: top + space.lg }}
    >
      <View style={styles.sheet}>
        <View style={styles.handle} />
        <View style={styles.heading}>
          <Text variant="title" role="heading" centered style={styles.title}>
            {title}
          </Text>
          <Button variant="icon" icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + space.gutter }]}>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: color.page,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: color.border,
  },
  heading: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.gutter },
  title: { flex: 1, marginLeft: size.target },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.md },
});
