import { ScrollView, StyleSheet } from 'react-native';
import { color, radius, space } from '../../constants/tokens';
import { Button } from './Button';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useAction } from './useAction';

/** Asks before something is done. It stays open while `onConfirm` runs, and shows its error. */
export function Dialog({ visible, title, message, confirmLabel, destructive, onConfirm, onClose, children }) {
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });

  function cancel() {
    if (confirm.isBusy) return;
    confirm.clearError();
    onClose();
  }

  return (
    <Overlay visible={visible} label={title} onClose={cancel} style={styles.centered}>
      <ScrollView style={styles.card} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <Text variant="title" role="heading" centered>
          {title}
        </Text>
        <Text ink="textMuted" centered style={styles.message}>
          {message}
        </Text>
        {children}
        {confirm.error && <Notice tone="danger" message={confirm.error.message} />}
        <Button
          variant={destructive ? 'destructive' : 'solid'}
          label={confirmLabel}
          busy={confirm.isBusy}
          onPress={confirm.run}
        />
        <Button variant="ghost" label="Cancel" disabled={confirm.isBusy} onPress={cancel} />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center', paddingHorizontal: space.gutter, paddingVertical: 2 * space.xl },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 340,
    borderRadius: radius.sheet,
    backgroundColor: color.page,
  },
  content: { gap: space.sm, padding: space.gutter, paddingTop: space.xl, paddingBottom: space.md },
  message: { marginBottom: space.sm },
});
