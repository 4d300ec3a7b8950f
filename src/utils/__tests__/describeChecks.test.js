import { describeChecks } from '../describeChecks';

const CLEAN = {
  areaDifference: 0.004,
  pixelDifference: 1.3,
  borderWhite: 1,
  fill: 0.86,
  items: 1,
  touchesEdge: false,
  enlargement: 0.9,
  confidence: 0.99,
};

const asText = (findings) => findings.map(({ title, detail }) => `${title}. ${detail}`);

test('a clean result on white passes every check, and quotes what was measured', () => {
  const { warnings, passed } = describeChecks(CLEAN);
  expect(warnings).toEqual([]);
  expect(passed).toHaveLength(8);
  expect(asText(passed).join(' ')).toMatch(/by 0\.4%.*by 0\.5% on average.*wasn’t enlarged.*fills 86%/);
});

test.each([
  [{ touchesEdge: true }, /^Part of the product is outside your photo/],
  [{ confidence: 0.4 }, /hard to find/],
  [{ areaDifference: 0.042 }, /changed the outline.*4\.2%/],
  [{ pixelDifference: 12.75 }, /shifted.*5% on average/],
  [{ items: 3 }, /^3 separate items/],
  [{ enlargement: 3.26 }, /soft.*3\.3×/],
  [{ borderWhite: 0.99987 }, /isn’t all pure white\. 99\.9%/],
  [{ fill: 0.7 }, /small.*70%/],
])('%j gives one warning', (change, wording) => {
  const { warnings, passed } = describeChecks({ ...CLEAN, ...change });
  expect(asText(warnings)).toEqual([expect.stringMatching(wording)]);
  expect(passed).toHaveLength(7);
});

test('a scene is not held to the rules for a white background', () => {
  const { warnings, passed } = describeChecks({ ...CLEAN, borderWhite: null, fill: 0.5 });
  expect(warnings).toEqual([]);
  expect(asText(passed).join(' ')).not.toMatch(/white|fills/);
});
