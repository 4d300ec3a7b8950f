// Where a result goes on the canvas of each export format. Previews and files are both drawn from this.
import { EXPORT_FORMATS } from '../../supabase/functions/_shared/catalog.js';
import { fitInside } from './fitInside';

/** `{ width, height, fill, picture }`. The picture's rect is in whole pixels: a partly covered row is a hairline. */
export function exportLayout(result, format) {
  const { width, height } = EXPORT_FORMATS[format].size ?? result;
  const fitted = fitInside(result, { width, height });
  return {
    width,
    height,
    fill: result.background === 'white_studio' ? '#ffffff' : result.edgeColor,
    picture: {
      x: Math.floor((width - fitted.width) / 2),
      y: Math.floor((height - fitted.height) / 2),
      ...fitted,
    },
  };
}
