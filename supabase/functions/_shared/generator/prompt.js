// What a generator is asked for. It holds nothing about the seller.

const SCENES = {
  white_studio: ['a seamless pure white studio background, with no shadow'],
  soft_shadow: ['a seamless pure white studio background, with a soft natural shadow under the product'],
  lifestyle: [
    'a bare light oak table in a softly blurred, daylit living room',
    'a bare kitchen counter beside a window, the room softly blurred',
    'a bare walnut sideboard in a softly blurred room in morning light',
  ],
  gradient: [
    'a smooth studio sweep in a pale color that suits the product',
    'a smooth studio sweep that fades from a warm neutral to white',
    'a smooth studio sweep in a muted color, lit from behind the product',
  ],
  marble: [
    'a polished white marble surface with fine gray veins and a faint reflection',
    'a polished cream marble surface with soft veins and a faint reflection',
    'a polished light gray marble surface with a faint reflection',
  ],
  wood: [
    'a warm oak tabletop with natural grain, in soft daylight',
    'a dark walnut tabletop with natural grain, in soft daylight',
    'a pale maple tabletop with natural grain, in soft daylight',
  ],
};

// A retry asks for another variant of the scene.
export function promptFor(background, attempt) {
  const variants = SCENES[background];
  return [
    `A product photograph on ${variants[(attempt - 1) % variants.length]}.`,
    "Preserve the product's exact pixels and change only the background.",
    'Do not move, resize, relight, recolor or repair the product.',
    'Add no text, logos, people, props or accessories.',
  ].join(' ');
}
