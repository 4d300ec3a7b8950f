import { useState } from 'react';
import { useIsPurchaser } from '../../stores/account';
import { useStoredImage } from '../../stores/useStoredImage';
import { resultImage } from '../../utils/storedImages';
import { Sheet } from '../ui/Sheet';
import { ExportActions } from './ExportActions';
import { FormatChoices } from './FormatChoices';
import { MissingImageNotice } from './MissingImageNotice';
import { RemoveWatermarkRow } from './RemoveWatermarkRow';

// Mounted at each opening, so it looks in the cache afresh.
function SheetContent({ task, result, format, onChooseFormat, onClose }) {
  const isPurchaser = useIsPurchaser();
  const file = useStoredImage(resultImage(result, isPurchaser));
  return (
    <>
      <FormatChoices result={result} file={file} chosen={format} onChoose={onChooseFormat} />
      {file.status === 'failed' && <MissingImageNotice file={file} />}
      {!isPurchaser && <RemoveWatermarkRow onLeave={onClose} />}
      <ExportActions
        key={file.name}
        task={task}
        result={result}
        format={format}
        file={file}
        isStandIn={isPurchaser && file.status === 'failed' && file.watermarked}
      />
    </>
  );
}

export function ExportSheet({ visible, task, result, onClose }) {
  const [format, setFormat] = useState('original');
  return (
    <Sheet visible={visible} title="Export" onClose={onClose}>
      <SheetContent
        task={task}
        result={result}
        format={format}
        onChooseFormat={setFormat}
        onClose={onClose}
      />
    </Sheet>
  );
}
