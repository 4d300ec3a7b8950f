// React Native Skia on CanvasKit, which draws real pixels. Await `startSkia` before the first drawing.
import { TextDecoder } from 'node:util';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';

export * from '@shopify/react-native-skia/lib/commonjs/skia/types';

export const Skia = {};

// It needs UTF-16 as it loads, and Expo's TextDecoder knows only UTF-8.
async function loadCanvasKit() {
  const expoDecoder = globalThis.TextDecoder;
  globalThis.TextDecoder = TextDecoder;
  const canvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
  globalThis.TextDecoder = expoDecoder;
  return canvasKit;
}

export async function startSkia() {
  const api = JsiSkApi(await loadCanvasKit());

  // CanvasKit's surfaces always convert colors to sRGB, and a phone's never do. An image drawn straight
  // onto one would pass here and be dull there, so only painting with a shader is offered.
  function Make(width, height) {
    const surface = api.Surface.Make(width, height);
    const canvas = surface.getCanvas();
    return Object.assign(surface, { getCanvas: () => ({ drawPaint: (paint) => canvas.drawPaint(paint) }) });
  }

  Object.assign(Skia, api, { Surface: { Make } });
}
