import { StyleSheet } from 'react-native';
import { radius, size } from '../constants/tokens';
import { useDraft } from '../stores/draft';
import { StoredImage } from './StoredImage';
import { Row } from './ui/Row';

/** Keeps the chosen photo in sight beside the question being asked about it. */
export function DraftSummary(props) {
  const photo = useDraft((draft) => draft.photo);
  return <Row leading={<StoredImage image={photo} style={styles.photo} />} style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: { padding: 0 },
  photo: { width: size.bar, height: size.bar, borderRadius: radius.tile },
});
