import { useState } from 'react';
import { EXPORT_TARGETS } from '../../services/exportTargets';
import { exportResult } from '../../stores/exportResult';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useAction } from '../ui/useAction';
import { ExportStatus } from './ExportStatus';

// Share has no confirmation, since neither system says whether it was canceled.
const TARGETS = {
  save: { variant: 'solid', icon: 'save', label: 'Save to Photos', confirmation: 'Saved to Photos' },
  share: { variant: 'outline', icon: 'share', label: 'Share' },
  download: { variant: 'solid', icon: 'save', label: 'Download', confirmation: 'Downloaded' },
};

const ERRORS_THAT_SHARE_AVOIDS = ['permission_denied', 'save_failed'];

/** A button for each place that the export can go, and how the last one went. */
export function ExportActions({ task, result, format, file, isStandIn }) {
  const [latest, setLatest] = useState(null);
  const { run, isBusy, error } = useAction(async (target) => {
    setLatest({ target });
    await exportResult({ task, result, format, watermarked: file.watermarked, target });
    setLatest({ target, finishedFormat: format });
  });

  return (
    <>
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
      {Object.keys(EXPORT_TARGETS).map((target) => {
        const { variant, icon, label } = TARGETS[target];
        return (
          <Button
            key={target}
            large
            variant={variant}
            icon={icon}
            label={isStandIn ? `${label} with watermark` : label}
            busy={isBusy && latest.target === target}
            disabled={file.status === 'loading' || !file.uri}
            onPress={() => run(target)}
          />
        );
      })}
      <ExportStatus
        file={file}
        confirmation={latest?.finishedFormat === format && TARGETS[latest.target].confirmation}
      />
    </>
  );
}
