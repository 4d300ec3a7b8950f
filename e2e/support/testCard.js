// A finished task whose photo and result are drawn from one description, so their pixels can be compared.
import sharp from 'sharp';
import { dataOf, seedTasks, serverClient, sql } from '../../supabase/tests/support/index.js';

const PHOTO = { x: 0, y: 0, width: 2048, height: 1536 };
const RESULT = { width: 2000, height: 2000 };
// Fractional, and reaching above the photo.
const FRAME = { x: 500.4, y: -150.7, width: 1400.5, height: 1400.5 };

// The magenta dot lies outside the frame.
const DOTS = {
  red: { x: 800, y: 300, color: [255, 0, 0] },
  blue: { x: 1600, y: 900, color: [0, 0, 255] },
  green: { x: 1200, y: 500, color: [0, 255, 0] },
  magenta: { x: 150, y: 1400, color: [255, 0, 255] },
};
const DOT_RADIUS = 30;

// Black and white lines, each two pixels of the photo wide, just below the frame's center.
const FINE_LINES = `<path d="M1140 620h120" stroke="#fff" stroke-width="60"/>
  <path d="M1140 620h120" stroke="#000" stroke-width="60" stroke-dasharray="2"/>`;

function draw({ width, height }, view, backdrop) {
  const dots = Object.values(DOTS).map(
    ({ x, y, color }) => `<circle cx="${x}" cy="${y}" r="${DOT_RADIUS}" fill="rgb(${color})"/>`,
  );
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="${view.x} ${view.y} ${view.width} ${view.height}">${dots.join('')}${FINE_LINES}</svg>`;
  return sharp(Buffer.from(drawing))
    .flatten({ background: backdrop })
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

let drawings;

/** Gives the seller that task, with `checks` laid over clean measurements. The app lists it at its next launch. */
export async function seedTestCard(phone, checks = {}) {
  const userId = await phone.userId();
  await seedTasks(userId, 1);
  await sql`delete from results where user_id = ${userId} and background <> 'white_studio'`;
  const [task] = await sql`update tasks set source_width = ${PHOTO.width}, source_height = ${PHOTO.height}
                           where user_id = ${userId} returning *`;
  const [result] = await sql`update results set frame = ${sql.json(FRAME)},
                             checks = checks || ${sql.json({ enlargement: RESULT.width / FRAME.width, ...checks })}
                             where user_id = ${userId} returning *`;

  drawings ??= await Promise.all([draw(PHOTO, PHOTO, '#999'), draw(RESULT, FRAME, '#fff')]);
  const upload = (bucket, key, bytes) =>
    dataOf(serverClient.storage.from(bucket).upload(key, bytes, { contentType: 'image/jpeg' }));
  await upload('sources', task.source_image_key, drawings[0]);
  await upload('previews', result.preview_key, drawings[1]);
}

/** From Studio to Review. */
export async function openTestCard(phone) {
  await phone.page.getByRole('button', { name: 'Marketplace main image' }).click();
  await phone.card('white_studio').click();
}

/** What a rect of the page shows now. */
export async function look(page, clip) {
  const { data, info } = await sharp(await page.screenshot({ clip }))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at = (x, y) => (y * info.width + x) * 3;

  return {
    grayAt: ({ x, y }) => data[at(Math.floor(x), Math.floor(y))],

    /** The dot's center, from the rect's corner, or null if it is out of sight. */
    dot(name) {
      const [red, green, blue] = DOTS[name].color;
      const sum = { x: 0, y: 0, count: 0 };
      for (let y = 0; y < info.height; y++) {
        for (let x = 0; x < info.width; x++) {
          const i = at(x, y);
          if (Math.abs(data[i] - red) + Math.abs(data[i + 1] - green) + Math.abs(data[i + 2] - blue) > 120)
            continue;
          sum.x += x + 0.5;
          sum.y += y + 0.5;
          sum.count++;
        }
      }
      return sum.count > 0 ? { x: sum.x / sum.count, y: sum.y / sum.count } : null;
    },

    /** The most lines that any row shows as near black beside near white. */
    sharpLines() {
      const shade = (value) => (value < 40 ? 'b' : value > 215 ? 'w' : '');
      const rowText = (y) => Array.from({ length: info.width }, (_, x) => shade(data[at(x, y)])).join('');
      return Math.max(...Array.from({ length: info.height }, (_, y) => rowText(y).split('bw').length - 1));
    },
  };
}
