// Turns U²-Netp's ONNX graph into the layer list and weights that finder/network.js runs.
import onnxProto from 'onnx-proto';

const floatsOf = (tensor) => new Float32Array(Uint8Array.from(tensor.rawData).buffer);

// ONNX orders a filter as [out, in, row, column], TensorFlow.js as [row, column, in, out].
function reorderFilter(values, [outs, ins, rows, columns]) {
  const taps = rows * columns;
  const reordered = new Float32Array(values.length);
  for (let out = 0, i = 0; out < outs; out++)
    for (let channel = 0; channel < ins; channel++)
      for (let tap = 0; tap < taps; tap++) reordered[(tap * ins + channel) * outs + out] = values[i++];
  return reordered;
}

/** Each layer names its inputs by their place in the list. Only what `outputName` needs is kept. */
export function convertOnnx(bytes, outputName) {
  const { graph } = onnxProto.onnx.ModelProto.decode(bytes);
  const producers = new Map(graph.node.map((node) => [node.output[0], node]));
  const constants = new Map(graph.initializer.map((tensor) => [tensor.name, tensor]));
  const layers = [{ op: 'input', inputs: [] }];
  const places = new Map([[graph.input[0].name, 0]]);
  const weights = [];
  let weightCount = 0;

  function store(values) {
    weights.push(new Uint8Array(values.buffer));
    weightCount += values.length;
    return weightCount - values.length;
  }

  function convolution({ input: [source, filter, bias], attribute }, activation) {
    const dims = constants.get(filter).dims.map(Number);
    return {
      op: 'conv',
      inputs: [placeOf(source)],
      activation,
      dilation: Number(attribute.find(({ name }) => name === 'dilations').ints[0]),
      shape: [dims[2], dims[3], dims[1], dims[0]],
      filterAt: store(reorderFilter(floatsOf(constants.get(filter)), dims)),
      biasAt: store(floatsOf(constants.get(bias))),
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

  const plain = (op) => (node) => ({ op, inputs: node.input.map(placeOf) });
  const converters = {
    Conv: (node) => convolution(node, 'linear'),
    Relu: (node) => convolution(producers.get(node.input[0]), 'relu'),
    Resize: ({ input }) => ({
      op: 'resize',
      inputs: [placeOf(input[0])],
      like: placeOf(shapeSource(input[3])),
    }),
    MaxPool: plain('halve'),
    Concat: plain('concat'),
    Add: plain('add'),
    Sigmoid: plain('sigmoid'),
  };

  function placeOf(name) {
    if (!places.has(name)) {
      const node = producers.get(name);
      const layer = converters[node.opType](node);
      places.set(name, layers.push(layer) - 1);
    }
    return places.get(name);
  }

  placeOf(outputName);
  return { layers, weights: Buffer.concat(weights) };
}
