// Boykov and Kolmogorov's max-flow, for a graph in which every node has up to eight neighbors.

/** Link `LINKS * node + k` is answered by link `LINKS * neighbor + (k ^ 1)`. */
export const LINKS = 8;

const [FREE, SOURCE, SINK] = [0, 1, -1];
const [ORPHAN, TERMINAL] = [-1, -2];

/**
 * Splits the nodes in two at the least cost, and gives 1 for each node on the source's side.
 * `pull` draws a node to the source (positive) or the sink (negative). `neighbors` holds each link's far
 * node, or -1, and `capacity` the cost of cutting it. All are Int32Arrays; `pull` and `capacity` are used up.
 */
export function minCut({ pull, neighbors, capacity }) {
  const count = pull.length;
  const tree = new Int8Array(count);
  const parentLink = new Int32Array(count).fill(TERMINAL);
  const depth = new Int32Array(count).fill(1);
  const depthKnownAt = new Int32Array(count);
  const queue = new Int32Array(count + 1);
  const queued = new Uint8Array(count);
  const orphans = [];
  let [head, tail, round] = [0, 0, 0];

  const reverse = (link) => neighbors[link] * LINKS + ((link % LINKS) ^ 1);
  // Of a link from a child to its parent and its reverse, the one that carries flow toward the sink.
  const carrier = (link, side) => (side === SINK ? link : reverse(link));

  function activate(node) {
    if (queued[node]) return;
    queued[node] = 1;
    queue[tail] = node;
    tail = (tail + 1) % queue.length;
  }

  function orphan(node) {
    parentLink[node] = ORPHAN;
    orphans.push(node);
  }

  // Gives a link from the source's tree to the sink's, or -1.
  function grow(node) {
    const side = tree[node];
    for (let link = node * LINKS; link < (node + 1) * LINKS; link++) {
      const other = neighbors[link];
      if (other < 0 || tree[other] === side) continue;
      const outward = carrier(link, -side);
      if (capacity[outward] === 0) continue;
      if (tree[other] !== FREE) return outward;
      tree[other] = side;
      parentLink[other] = reverse(link);
      depth[other] = depth[node] + 1;
      depthKnownAt[other] = depthKnownAt[node];
      activate(other);
    }
    return -1;
  }

  function narrowest(node, side) {
    let flow = Infinity;
    for (; parentLink[node] !== TERMINAL; node = neighbors[parentLink[node]])
      flow = Math.min(flow, capacity[carrier(parentLink[node], side)]);
    return Math.min(flow, pull[node] * side);
  }

  function send(link, flow) {
    capacity[reverse(link)] += flow;
    return (capacity[link] -= flow);
  }

  function sendThroughTree(node, side, flow) {
    while (parentLink[node] !== TERMINAL) {
      const link = parentLink[node];
      if (send(carrier(link, side), flow) === 0) orphan(node);
      node = neighbors[link];
    }
    if ((pull[node] -= flow * side) === 0) orphan(node);
  }

  // How many links lead from a node to its terminal, or 0 if they end at an orphan.
  function depthOf(start) {
    let steps = 0;
    let node = start;
    for (; depthKnownAt[node] !== round && parentLink[node] >= 0; steps++) node = neighbors[parentLink[node]];
    if (parentLink[node] === ORPHAN) return 0;
    const total = steps + depth[node];
    for (let at = start, left = total; at !== node; at = neighbors[parentLink[at]]) {
      depthKnownAt[at] = round;
      depth[at] = left--;
    }
    return total;
  }

  function adopt(node) {
    const side = tree[node];
    let best = ORPHAN;
    let least = count + 1;
    for (let link = node * LINKS; link < (node + 1) * LINKS; link++) {
      const other = neighbors[link];
      if (other < 0 || tree[other] !== side || capacity[carrier(link, side)] === 0) continue;
      const distance = depthOf(other);
      if (distance === 0 || distance >= least) continue;
      best = link;
      least = distance;
    }
    if (best === ORPHAN) return release(node, side);
    parentLink[node] = best;
    depth[node] = least + 1;
    depthKnownAt[node] = round;
  }

  function release(node, side) {
    tree[node] = FREE;
    for (let link = node * LINKS; link < (node + 1) * LINKS; link++) {
      const other = neighbors[link];
      if (other < 0 || tree[other] !== side) continue;
      if (capacity[carrier(link, side)] > 0) activate(other);
      if (parentLink[other] === reverse(link)) orphan(other);
    }
  }

  for (let node = 0; node < count; node++) if ((tree[node] = Math.sign(pull[node])) !== FREE) activate(node);
  while (head !== tail) {
    const node = queue[head];
    const bridge = tree[node] === FREE ? -1 : grow(node);
    if (bridge < 0) {
      queued[node] = 0;
      head = (head + 1) % queue.length;
      continue;
    }
    const from = Math.floor(bridge / LINKS);
    const to = neighbors[bridge];
    const flow = Math.min(capacity[bridge], narrowest(from, SOURCE), narrowest(to, SINK));
    send(bridge, flow);
    sendThroughTree(from, SOURCE, flow);
    sendThroughTree(to, SINK, flow);
    round++;
    for (let i = 0; i < orphans.length; i++) adopt(orphans[i]);
    orphans.length = 0;
  }
  return tree.map((side) => side === SOURCE);
}
