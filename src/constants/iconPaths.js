// Outline icons on a 24-point grid.

const circle = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

function box(x, y, width, height, r = 2.5) {
  const [across, down] = [width - 2 * r, height - 2 * r];
  const corner = (dx, dy) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  return `M${x + r} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

const RING = circle(12, 12, 9);
const TRAY = 'M4.5 14.5v3A2.5 2.5 0 0 0 7 20h10a2.5 2.5 0 0 0 2.5-2.5v-3';

export const ICON_PATHS = {
  plinth: `${circle(12, 8, 5)}M7.2 11.5C4.7 12 3 13 3 14c0 1.7 4 3 9 3s9-1.3 9-3c0-1-1.7-2-4.2-2.5M3 14v4.5c0 1.7 4 3 9 3s9-1.3 9-3V14`,
  clock: `${RING}M12 7v5.2l3.3 2`,
  person: `${circle(12, 8, 4)}M4.5 20.5c.8-3.7 3.8-5.5 7.5-5.5s6.7 1.8 7.5 5.5`,
  camera: `M5.5 7h2l1.6-2.5h5.8L16.5 7h2A2.5 2.5 0 0 1 21 9.5V17a2.5 2.5 0 0 1-2.5 2.5h-13A2.5 2.5 0 0 1 3 17V9.5A2.5 2.5 0 0 1 5.5 7z${circle(12, 13, 3.4)}`,
  picture: `${box(3, 4, 18, 16)}${circle(8.5, 9.5, 1.5)}M4 18.5l5-4.5 3 2.5 4-5 5 5`,
  mark: `M4 8.5V6a2 2 0 0 1 2-2h2.5M15.5 4H18a2 2 0 0 1 2 2v2.5M20 15.5V18a2 2 0 0 1-2 2h-2.5M8.5 20H6a2 2 0 0 1-2-2v-2.5${circle(12, 12, 3)}`,
  back: 'M14.5 5.5 8 12l6.5 6.5',
  forward: 'M9.5 5.5 16 12l-6.5 6.5',
  close: 'M6 6l12 12M18 6 6 18',
  tick: 'M5 12.5l4.7 4.7L19 7.5',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  slide: 'M9 8l-4 4 4 4M15 8l4 4-4 4',
  passed: `${RING}M8 12.3l2.8 2.8L16 9.5`,
  info: `${RING}M12 11v5.5M12 7.7v.1`,
  warning:
    'M10.3 4.8 3 17.5a2 2 0 0 0 1.7 3h14.6a2 2 0 0 0 1.7-3L13.7 4.8a2 2 0 0 0-3.4 0zM12 9.5V14M12 17v.1',
  reject: `${RING}M5.7 5.7l12.6 12.6`,
  offline: 'M4 4l16 16M8.5 8.7A5 5 0 0 0 7.5 18.5H17M11.5 6.2a5.5 5.5 0 0 1 6.3 4.6 4 4 0 0 1 2.9 5.4',
  retry: 'M19.5 12a7.5 7.5 0 1 1-2.4-5.5L19.5 9M19.5 4.5V9H15',
  trash:
    'M4.5 7h15M9.5 7V4.5h5V7M6.5 7l.8 11.2a2 2 0 0 0 2 1.8h5.4a2 2 0 0 0 2-1.8L17.5 7M10.2 11v5M13.8 11v5',
  save: `${TRAY}M12 4v11M8 11l4 4 4-4`,
  share: `${TRAY}M12 15V4M8 8l4-4 4 4`,
  credit: `${RING}M12 7.5l3.5 4.5-3.5 4.5L8.5 12z`,
  sparkle: 'M12 3.5c.7 5 3.5 7.8 8.5 8.5-5 .7-7.8 3.5-8.5 8.5-.7-5-3.5-7.8-8.5-8.5 5-.7 7.8-3.5 8.5-8.5z',
  search: `${circle(10.5, 10.5, 6.5)}M15.3 15.3 20.5 20.5`,
  mail: `${box(3, 5, 18, 14)}M4 7.5l8 6 8-6`,
  page: `${box(5, 3, 14, 18)}M8.5 8h7M8.5 12h7M8.5 16h4`,
  shield: 'M12 3 4.5 6v5.5c0 4.5 3 7.8 7.5 9.5 4.5-1.7 7.5-5 7.5-9.5V6zM9 12l2.2 2.2L15 10',
  lock: `${box(5, 10.5, 14, 10)}M8 10.5V8a4 4 0 0 1 8 0v2.5`,
};
