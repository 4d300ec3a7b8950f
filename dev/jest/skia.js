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
  const canvasKit = await loadCanvasKit();

  // CanvasKit's own surfaces are sRGB. A phone's have no color space, and so convert no colors.
  function MakeSurface(width, height) {
    const info = {
      width,
      height,
      colorType: canvasKit.ColorType.RGBA_8888,
      alphaType: canvasKit.AlphaType.Premul,
      colorSpace: null,
    };
    return canvasKit.MakeRasterDirectSurface(
      info,
      canvasKit.Malloc(Uint8Array, 4 * width * height),
      4 * width,
    );
  }

  Object.assign(Skia, JsiSkApi({ ...canvasKit, MakeSurface }));
}
