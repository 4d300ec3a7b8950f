import { EXPORT_TARGETS } from '../services/exportTargets';
import { loadImageBytes } from '../services/imageCache';
import { renderExport } from '../services/renderExport';
import { exportFileName } from '../utils/exportFileName';
import { exportLayout } from '../utils/exportLayout';
import { resultImage } from '../utils/storedImages';
import { recordExport } from './results';

/** Makes the file from the cached picture, hands it to `target`, and records it. */
export async function exportResult({ task, result, format, watermarked, target }) {
  const layout = exportLayout(result, format);
  const cached = await loadImageBytes(resultImage(result, !watermarked));
  const fileName = exportFileName({ task, result, size: layout, watermarked });
  await EXPORT_TARGETS[target]({ bytes: await renderExport(cached, result, layout), fileName });
  recordExport(result, { format, watermarked });
}
