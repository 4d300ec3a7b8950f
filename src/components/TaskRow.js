import { StyleSheet } from 'react-native';
import { GOALS } from '../../supabase/functions/_shared/catalog.js';
import { radius } from '../constants/tokens';
import { sourceThumbnail } from '../utils/storedImages';
import { describeCounts } from '../utils/taskState';
import { formatMoment } from '../utils/wording';
import { StoredImage } from './StoredImage';
import { Row } from './ui/Row';

export function TaskRow({ task, ...props }) {
  return (
    <Row
      leading={<StoredImage image={sourceThumbnail(task)} style={styles.thumbnail} />}
      title={GOALS[task.goal].name}
      detail={`${formatMoment(task.createdAt)}\n${describeCounts(task)}`}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: 60, borderRadius: radius.tile },
});
