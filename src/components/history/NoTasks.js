import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ERROR_WORDING } from '../../constants/errorWording';
import { BACKGROUND_SAMPLES } from '../../constants/samplePictures';
import { color, radius, space } from '../../constants/tokens';
import { useLink } from '../../stores/connection';
import { refreshHistory, useHistory } from '../../stores/history';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { HistorySkeleton } from './HistorySkeleton';

const FAN = [
  { background: 'marble', transform: [{ translateX: -68 }, { rotate: '-9deg' }, { scale: 0.84 }] },
  { background: 'wood', transform: [{ translateX: 68 }, { rotate: '9deg' }, { scale: 0.84 }] },
  { background: 'soft_shadow' },
];

function Empty() {
  const navigation = useNavigation();
  const samples = (
    <View aria-hidden style={styles.fan}>
      {FAN.map(({ background, transform }) => (
        <Image
          key={background}
          source={BACKGROUND_SAMPLES[background]}
          accessibilityLabel=""
          draggable={false}
          style={[styles.sample, transform && { transform }]}
        />
      ))}
    </View>
  );
  return (
    <Message
      picture={samples}
      title="No photos yet"
      detail="Turn a product photo into listing images, and find them here."
    >
      <Button label="Start" onPress={() => navigation.navigate('Studio')} style={styles.start} />
    </Message>
  );
}

function NotLoaded({ link }) {
  const navigation = useNavigation();
  if (link === 'offline') {
    return (
      <Message
        icon="offline"
        title="Offline"
        detail="No tasks are saved on this device. History loads when you’re back online."
      />
    );
  }
  if (link === 'signedOut') {
    return (
      <Message icon="person" title="Signed out" detail={ERROR_WORDING.signed_out}>
        <Button label="Open Account" onPress={() => navigation.navigate('Account')} />
      </Message>
    );
  }
  return (
    <Message
      icon="warning"
      title="History didn’t load"
      detail="Your tasks are safe. Check your connection and try again."
    >
      <Button icon="retry" label="Try again" onPress={refreshHistory} />
    </Message>
  );
}

/** History with nothing to list. It looks empty only once the server has said that it is. */
export function NoTasks() {
  const link = useLink();
  const status = useHistory((history) => history.status);
  if (status === 'loading' && link !== 'offline') return <HistorySkeleton rows={6} />;

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      {status === 'ready' ? <Empty /> : <NotLoaded link={link} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  fan: { width: 124, height: 124, marginBottom: space.sm },
  sample: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.border,
  },
  start: { minWidth: 160 },
});
