import { StyleSheet, View } from 'react-native';
import { BACKGROUNDS, CREDITS_PER_BACKGROUND } from '../../../supabase/functions/_shared/catalog.js';
import { color, radius, space } from '../../constants/tokens';
import { useIsPurchaser } from '../../stores/account';
import { retryResult } from '../../stores/results';
import { describeResult } from '../../utils/describeResult';
import { resultThumbnail } from '../../utils/storedImages';
import { canRetry, hasImage } from '../../utils/taskState';
import { counted } from '../../utils/wording';
import { StoredImage } from '../StoredImage';
import { Announced } from '../ui/Announced';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Loader } from '../ui/Loader';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';

function ResultPicture({ result }) {
  const isPurchaser = useIsPurchaser();
  if (hasImage(result)) {
    const shape = { aspectRatio: result.width / result.height };
    return <StoredImage image={resultThumbnail(result, isPurchaser)} style={[styles.picture, shape]} />;
  }
  return (
    <View style={[styles.picture, styles.awaited]}>
      {result.status === 'running' && <Loader size={36} />}
      {result.status === 'queued' && <Icon name="clock" size={28} color={color.borderStrong} />}
      {canRetry(result) && <Icon name="warning" size={28} color={color.danger} />}
    </View>
  );
}

export function ResultCard({ result, canSpend, onOpen }) {
  const { name } = BACKGROUNDS[result.background];
  const { state, tone, detail } = describeResult(result);
  const retry = useAction(() => retryResult(result));
  const Frame = hasImage(result) ? Tappable : View;

  return (
    <Frame
      testID={`result-${result.background}`}
      style={styles.card}
      {...(hasImage(result) && { onPress: onOpen, 'aria-label': `${name}, ${state}, ${detail}` })}
    >
      <View style={styles.summary}>
        <ResultPicture result={result} />
        <View style={styles.words}>
          <Announced message={`${name}: ${state}`} style={styles.state}>
            <Text variant="headline">{name}</Text>
            <Tag label={state} tone={tone} />
          </Announced>
          <Text variant="caption" ink="textMuted">
            {detail}
          </Text>
          {canRetry(result) && (
            <Text variant="tag" ink="textMuted" selectable>
              Code: {result.errorCode}
            </Text>
          )}
        </View>
        {hasImage(result) && <Icon name="forward" size={16} color={color.textMuted} />}
      </View>
      {canRetry(result) && (
        <>
          {retry.error && <Notice tone="danger" message={`${retry.error.message} (${retry.error.code})`} />}
          <Button
            variant="outline"
            icon="retry"
            label={`Retry · ${counted(CREDITS_PER_BACKGROUND, 'credit')}`}
            disabled={!canSpend}
            busy={retry.isBusy}
            onPress={retry.run}
          />
        </>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: '34%', borderWidth: 1, borderColor: color.border, borderRadius: radius.tile },
  awaited: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: color.surface },
  words: { flex: 1, gap: space.xs },
  state: { gap: space.xs },
});
