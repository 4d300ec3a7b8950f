// What the built-in generator makes of Plinth's own sample product.
export const BACKGROUND_SAMPLES = {
  white_studio: require('../../assets/samples/white_studio.jpg'),
  soft_shadow: require('../../assets/samples/soft_shadow.jpg'),
  lifestyle: require('../../assets/samples/lifestyle.jpg'),
  gradient: require('../../assets/samples/gradient.jpg'),
  marble: require('../../assets/samples/marble.jpg'),
  wood: require('../../assets/samples/wood.jpg'),
};

export const HERO_PICTURE = require('../../assets/samples/hero.jpg');
