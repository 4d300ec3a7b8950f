// Runs U²-Netp, as scripts/installModel.js wrote it, on TensorFlow.js's WebAssembly backend.
import * as tf from 'npm:@tensorflow/tfjs-core@4.22.0';
import 'npm:@tensorflow/tfjs-backend-wasm@4.22.0';

// A hosted worker has no threads, and allows the backend's synchronous file read only while modules load.
tf.env().set('WASM_HAS_MULTITHREAD_SUPPORT', false);
await tf.setBackend('wasm');

const INSTALLED = new URL('../../installed/', import.meta.url);
const IMAGENET_MEAN = [0.485, 0.456, 0.406];
const IMAGENET_DEVIATION = [0.229, 0.224, 0.225];

// The first stage's 64-channel tensors would take 26 MB each, so they only ever exist as strips of rows.
const STRIP_ROWS = 64;
const STRIP_OVERLAP = 2;

// Each input has its own filter, and the outputs are summed.
function convolveInputs(inputs, { filters, bias, dilation, activation }) {
  const options = { strides: 1, pad: 'same', dilations: dilation };
  if (inputs.length === 1)
    return tf.fused.conv2d({ ...options, x: inputs[0], filter: filters[0], bias, activation });
  const sum = tf.add(
    tf.fused.conv2d({ ...options, x: inputs[0], filter: filters[0], bias }),
    tf.fused.conv2d({ ...options, x: inputs[1], filter: filters[1] }),
  );
  return activation === 'relu' ? tf.relu(sum) : sum;
}

const OPERATIONS = {
  conv: convolveInputs,
  halve: ([x]) => tf.maxPool(x, 2, 2, 'same'),
  resize: ([x], { like }, tensors) =>
    tf.image.resizeBilinear(x, tensors.get(like).shape.slice(1, 3), false, true),
  add: ([a, b]) => tf.add(a, b),
  sigmoid: ([x]) => tf.sigmoid(x),
};

function markStripLayers(layers) {
  const residual = layers.find(({ op }) => op === 'add');
  for (const layer of [residual, ...residual.inputs]) layer.inStrips = true;
}

const wholeInputsOf = (layer) =>
  layer.inputs.flatMap((input) => (input.inStrips ? wholeInputsOf(input) : input));

async function load() {
  const layers = JSON.parse(await Deno.readTextFile(new URL('u2netp.json', INSTALLED)));
  const weights = new Float32Array((await Deno.readFile(new URL('u2netp.bin', INSTALLED))).buffer);
  const tensorAt = (at, shape) => tf.tensor(weights.subarray(at, at + tf.util.sizeFromShape(shape)), shape);
  for (const layer of layers) {
    layer.inputs = layer.inputs.map((index) => layers[index]);
    layer.like = layers[layer.like];
    if (layer.op !== 'conv') continue;
    layer.filters = layer.filterOffsets.map((offset) => tensorAt(offset, layer.shape));
    layer.bias = tensorAt(layer.biasOffset, layer.shape.slice(3));
  }
  markStripLayers(layers);
  const wholeLayers = layers.filter(({ inStrips }) => !inStrips);
  for (const layer of wholeLayers) for (const input of wholeInputsOf(layer)) input.lastUser = layer;
  return wholeLayers;
}

// tf.slice would copy the whole tensor out of the WebAssembly heap first.
function gatherRows(tensor, startRow, endRow) {
  const indices = Array.from({ length: Math.ceil(endRow) - startRow }, (_, index) => [0, startRow + index]);
  return tf.gatherND(tensor, [indices]);
}

function runInStrips(layer, tensors, height) {
  const scale = layer.op === 'halve' ? 0.5 : 1;
  const strips = [];
  for (let top = 0; top < height; top += STRIP_ROWS) {
    const bottom = Math.min(top + STRIP_ROWS, height);
    const from = Math.max(top - STRIP_OVERLAP, 0);
    const to = Math.min(bottom + STRIP_OVERLAP, height);
    const stripOf = (part) =>
      tensors.has(part)
        ? gatherRows(tensors.get(part), from, to)
        : tf.tidy(() => OPERATIONS[part.op](part.inputs.map(stripOf), part));
    strips.push(tf.tidy(() => gatherRows(stripOf(layer), (top - from) * scale, (bottom - from) * scale)));
  }
  return tf.concat(strips, 1);
}

function runLayers([first, ...rest], input) {
  const tensors = new Map([[first, input]]);
  for (const layer of rest) {
    const inputs = layer.inputs.map((source) => tensors.get(source));
    const run = () =>
      inputs.every(Boolean)
        ? OPERATIONS[layer.op](inputs, layer, tensors)
        : runInStrips(layer, tensors, input.shape[1]);
    tensors.set(layer, tf.tidy(run));
    for (const source of wholeInputsOf(layer)) if (source.lastUser === layer) tensors.get(source).dispose();
  }
  return tensors.get(rest.at(-1));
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
  const output = tf.tidy(() => runLayers(layers, inputTensor(image)));
  const data = new Uint8Array(output.dataSync().map((probability) => Math.round(probability * 255)));
  output.dispose();
  return { data, width: image.width, height: image.height };
}
