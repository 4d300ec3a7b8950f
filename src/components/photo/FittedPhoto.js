import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitInside } from '../../utils/fitInside';
import { StoredImage } from '../StoredImage';

/** The whole photo, as large as fits. `children(size)` is laid exactly over it. */
export function FittedPhoto({ photo, label, children }) {
  const [room, setRoom] = useState(null);
  const size = room && fitInside(photo, room);
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {size && (
        <View style={[styles.photo, size]}>
          <StoredImage image={photo} label={label} fit="fill" style={StyleSheet.absoluteFill} />
          {children(size)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  photo: { position: 'absolute' },
});
