import { useState } from 'react';
import { EXPORT_TARGETS } from '../../services/exportTargets';
import { exportResult } from '../../stores/exportResult';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { Loader } from '../ui/Loader';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { useAction } from '../ui/useAction';

// Share has no confirmation, since neither system says whether it was canceled.
const TARGETS = {
  save: { icon: 'save', title: 'Save to Photos', confirmation: 'Saved to Photos' },
  share: { icon: 'share', title: 'Share' },
  download: { icon: 'save', title: 'Download', confirmation: 'Downloaded' },
};

const ERRORS_THAT_SHARE_AVOIDS = ['permission_denied', 'save_failed'];

function describeFile({ status, uri, watermarked }) {
  if (status === 'loading') return 'Getting your image…';
  if (!uri) return 'Nothing to export yet';
  return watermarked ? 'A JPEG with the watermark' : 'A clean JPEG, ready to list';
}

const nextFrame = () => new Promise((resolve) => globalThis.requestAnimationFrame(resolve));

/** A row for each place that the export can go, and how the last one went. */
export function ExportActions({ task, result, format, file }) {
  const [latest, setLatest] = useState(null);
  const { run, isBusy, error } = useAction(async (target) => {
    setLatest({ target });
    // Skia draws on this thread, so the loader has to be up first.
    await nextFrame();
    const fileName = await exportResult({ task, result, format, watermarked: file.watermarked, target });
    setLatest({ target, format, fileName });
  });
  const confirmation = latest?.format === format && TARGETS[latest.target].confirmation;

  return (
    <>
      {confirmation && <Notice tone="success" title={confirmation} message={latest.fileName} />}
      {error && (
        <Notice tone="danger" message={error.message}>
          {ERRORS_THAT_SHARE_AVOIDS.includes(error.code) && (
            <>
              <Button label="Share instead" onPress={() => run('share')} />
              {error.code === 'permission_denied' && <OpenSettingsButton />}
            </>
          )}
        </Notice>
      )}
      <Group>
        {Object.keys(EXPORT_TARGETS).map((target) => (
          <Row
            key={target}
            icon={TARGETS[target].icon}
            title={TARGETS[target].title}
            detail={describeFile(file)}
            trailing={
              isBusy && latest?.target === target ? <Loader size={20} label="Exporting" /> : undefined
            }
            disabled={file.status === 'loading' || !file.uri}
            onPress={() => run(target)}
          />
        ))}
      </Group>
    </>
  );
}
