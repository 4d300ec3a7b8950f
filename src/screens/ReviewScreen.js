import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BACKGROUNDS } from '../../supabase/functions/_shared/catalog.js';
import { AiNotice } from '../components/AiNotice';
import { ExportSheet } from '../components/export/ExportSheet';
import { Checklist } from '../components/review/Checklist';
import { Checks } from '../components/review/Checks';
import { PhotoNotice } from '../components/review/PhotoNotice';
import { usePicture } from '../components/review/usePicture';
import { Verdict } from '../components/review/Verdict';
import { Viewer } from '../components/review/Viewer';
import { StartAgainButton } from '../components/StartAgainButton';
import { Button } from '../components/ui/Button';
import { Dialog } from '../components/ui/Dialog';
import { Message } from '../components/ui/Message';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { color, space } from '../constants/tokens';
import { useIsPurchaser } from '../stores/account';
import { rejectResult } from '../stores/results';
import { useTask } from '../stores/tasks';
import { resultImage, sourceImage } from '../utils/storedImages';
import { canExport, hasImage } from '../utils/taskState';

// The viewer stands outside the scrolling notes, so it stays in sight and its drags never scroll.
function ResultReview({ task, result }) {
  const before = usePicture(sourceImage(task), { width: task.sourceWidth, height: task.sourceHeight });
  const after = usePicture(resultImage(result, useIsPurchaser()), {
    width: result.width,
    height: result.height,
  });
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const isRejected = result.status === 'rejected';

  const enlargeButton = (
    <Button
      variant="icon"
      icon={isEnlarged ? 'shrink' : 'expand'}
      label={isEnlarged ? 'Shrink the picture' : 'Enlarge the picture'}
      onPress={() => setIsEnlarged(!isEnlarged)}
    />
  );
  const verdict = (
    <Verdict result={result} onReject={() => setOverlay('reject')} onExport={() => setOverlay('export')} />
  );

  return (
    <Screen
      title="Review"
      scrolls={false}
      action={enlargeButton}
      footer={isEnlarged ? <AiNotice /> : verdict}
    >
      <Viewer
        before={{ ...before, label: 'Your photo' }}
        after={{ ...after, label: BACKGROUNDS[result.background].name }}
        frame={result.frame}
        style={styles.viewer}
      />
      <ScrollView
        // A rejection returns the notes to their top, where it is explained.
        key={result.status}
        tabIndex={0}
        style={[styles.notes, isEnlarged && styles.hidden]}
        contentContainerStyle={styles.notesContent}
      >
        <AiNotice />
        {isRejected && (
          <>
            <Notice tone="neutral" icon="reject" title="You rejected this result" />
            <StartAgainButton task={task} />
          </>
        )}
        {before.hasFailed && after.uri && <PhotoNotice onRetry={before.retry} />}
        <Checks result={result} />
        {!isRejected && <Checklist result={result} />}
      </ScrollView>
      <Dialog
        visible={overlay === 'reject'}
        title="Reject this result?"
        message="You can still view it, but you can’t export it. This can’t be undone, and the credit isn’t refunded."
        confirmLabel="Reject result"
        destructive
        onConfirm={() => rejectResult(result)}
        onClose={closeOverlay}
      />
      <ExportSheet
        visible={overlay === 'export' && canExport(result)}
        task={task}
        result={result}
        onClose={closeOverlay}
      />
    </Screen>
  );
}

export function ReviewScreen({ navigation, route: { params } }) {
  const task = useTask(params.taskId);
  const result = task?.results.find(({ id }) => id === params.resultId);
  if (result && hasImage(result)) return <ResultReview key={result.id} task={task} result={result} />;

  return (
    <Screen title="Review">
      <Message icon="warning" title="This result is gone" detail="Its task was deleted.">
        <Button label="Back to Studio" onPress={() => navigation.popTo('Tabs', { screen: 'Studio' })} />
      </Message>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 3 },
  notes: { flexGrow: 2, flexBasis: 0, borderTopWidth: 1, borderTopColor: color.border },
  hidden: { display: 'none' },
  notesContent: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
