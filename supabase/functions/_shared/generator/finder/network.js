// Runs U²-Netp, as scripts/installModel.js wrote it, on TensorFlow.js's WebAssembly backend.
import * as tf from 'npm:@tensorflow/tfjs-core@4.22.0';
import 'npm:@tensorflow/tfjs-backend-wasm@4.22.0';

const INSTALLED = new URL('../../installed/', import.meta.url);
const IMAGENET_MEAN = [0.485, 0.456, 0.406];
const IMAGENET_DEVIATION = [0.229, 0.224, 0.225];

const OPERATIONS = {
  conv: ([x], { filter, bias, dilation, activation }) =>
    tf.fused.conv2d({ x, filter, bias, activation, strides: 1, pad: 'same', dilations: dilation }),
  halve: ([x]) => tf.maxPool(x, 2, 2, 'same'),
  resizeLike: ([x, like]) => tf.image.resizeBilinear(x, like.shape.slice(1, 3), false, true),
  concat: (inputs) => tf.concat(inputs, 3),
  add: ([a, b]) => tf.add(a, b),
  sigmoid: ([x]) => tf.sigmoid(x),
};

async function load() {
  tf.env().set('WASM_HAS_MULTITHREAD_SUPPORT', false);
  await tf.setBackend('wasm');
  const layers = JSON.parse(await Deno.readTextFile(new URL('u2netp.json', INSTALLED)));
  const weights = new Float32Array((await Deno.readFile(new URL('u2netp.bin', INSTALLED))).buffer);
  const tensorAt = (at, shape) => tf.tensor(weights.slice(at, at + tf.util.sizeFromShape(shape)), shape);
  for (const [place, layer] of layers.entries()) {
    for (const input of layer.inputs) layers[input].lastUse = place;
    if (layer.op !== 'conv') continue;
    layer.filter = tensorAt(layer.filterAt, layer.shape);
    layer.bias = tensorAt(layer.biasAt, layer.shape.slice(3));
  }
  return layers;
}

function inputTensor({ data, width, height }) {
  const values = new Float32Array(width * height * 3);
  for (let i = 0; i < width * height; i++)
    for (let c = 0; c < 3; c++)
      values[i * 3 + c] = (data[i * 4 + c] / 255 - IMAGENET_MEAN[c]) / IMAGENET_DEVIATION[c];
  return tf.tensor(values, [1, height, width, 3]);
}

let loading;

/** How likely each pixel of a small image is to be the product, as a mask of the same size. */
export async function runNetwork(image) {
  const layers = await (loading ??= load());
  const chances = tf.tidy(() => {
    const tensors = [inputTensor(image)];
    for (let place = 1; place < layers.length; place++) {
      const layer = layers[place];
      tensors[place] = OPERATIONS[layer.op](
        layer.inputs.map((input) => tensors[input]),
        layer,
      );
      for (const input of layer.inputs) if (layers[input].lastUse === place) tensors[input].dispose();
    }
    return tensors.at(-1).dataSync();
  });
  return {
    data: Uint8Array.from(chances, (chance) => Math.round(chance * 255)),
    width: image.width,
    height: image.height,
  };
}
