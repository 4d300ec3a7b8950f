// Turns U²-Netp's ONNX graph into the layer list and weights that finder/network.js runs.
import onnxProto from 'onnx-proto';

const floatsOf = (tensor) => new Float32Array(Uint8Array.from(tensor.rawData).buffer);

// ONNX orders a filter as [out, in, row, column], TensorFlow.js as [row, column, in, out].
// Returns the filter's part for `inputCount` input channels, starting at `firstInput`.
function reorderFilter(
  values,
  [outputCount, totalInputCount, rowCount, columnCount],
  firstInput,
  inputCount,
) {
  const tapCount = rowCount * columnCount;
  const reordered = new Float32Array(tapCount * inputCount * outputCount);
  for (let output = 0; output < outputCount; output++)
    for (let input = 0; input < inputCount; input++) {
      const offset = (output * totalInputCount + firstInput + input) * tapCount;
      for (let tap = 0; tap < tapCount; tap++)
        reordered[(tap * inputCount + input) * outputCount + output] = values[offset + tap];
    }
  return reordered;
}

/** Each layer names its inputs by their index in the list. Only what `outputName` needs is kept. */
export function convertOnnx(bytes, outputName) {
  const { graph } = onnxProto.onnx.ModelProto.decode(bytes);
  const producers = new Map(graph.node.map((node) => [node.output[0], node]));
  const constants = new Map(graph.initializer.map((tensor) => [tensor.name, tensor]));
  const layers = [{ op: 'input', inputs: [] }];
  const layerIndexes = new Map([[graph.input[0].name, 0]]);
  const weights = [];
  let weightCount = 0;

  function store(values) {
    weights.push(new Uint8Array(values.buffer));
    weightCount += values.length;
    return weightCount - values.length;
  }

  // A convolution of concatenated tensors equals the sum of one convolution for each, and TensorFlow.js
  // concatenates channels slowly. In this model, concatenated tensors have equal channel counts.
  function convertConvolution({ input: [source, filter, bias], attribute }, activation) {
    const sources = producers.get(source)?.opType === 'Concat' ? producers.get(source).input : [source];
    const dims = constants.get(filter).dims.map(Number);
    const values = floatsOf(constants.get(filter));
    const channelCount = dims[1] / sources.length;
    return {
      op: 'conv',
      inputs: sources.map(getLayerIndex),
      activation,
      dilation: Number(attribute.find(({ name }) => name === 'dilations').ints[0]),
      shape: [dims[2], dims[3], channelCount, dims[0]],
      filterOffsets: sources.map((_, index) =>
        store(reorderFilter(values, dims, index * channelCount, channelCount)),
      ),
      biasOffset: store(floatsOf(constants.get(bias))),
    };
  }

  // No layer is then run only to learn its size.
  function firstOfSameSize(name) {
    const node = producers.get(name);
    return !node || node.opType === 'MaxPool'
      ? name
      : firstOfSameSize(node.input.at(node.opType === 'Conv' ? 0 : -1));
  }

  // A Resize's target size is worked out from another tensor's shape, through a chain of small nodes.
  function shapeSource(name) {
    const { opType, input } = producers.get(name);
    return opType === 'Shape'
      ? firstOfSameSize(input[0])
      : shapeSource(input.at(opType === 'Concat' ? -1 : 0));
  }

  const plain = (op) => (node) => ({ op, inputs: node.input.map(getLayerIndex) });
  const converters = {
    Conv: (node) => convertConvolution(node, 'linear'),
    Relu: (node) => convertConvolution(producers.get(node.input[0]), 'relu'),
    Resize: ({ input }) => ({
      op: 'resize',
      inputs: [getLayerIndex(input[0])],
      like: getLayerIndex(shapeSource(input[3])),
    }),
    MaxPool: plain('halve'),
    Add: plain('add'),
    Sigmoid: plain('sigmoid'),
  };

  function getLayerIndex(name) {
    if (!layerIndexes.has(name)) {
      const node = producers.get(name);
      const layer = converters[node.opType](node);
      layerIndexes.set(name, layers.push(layer) - 1);
    }
    return layerIndexes.get(name);
  }

  getLayerIndex(outputName);
  return { layers, weights: Buffer.concat(weights) };
}
