// `npm run render`: the server's own pipeline on local photos, with no Supabase.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeContactSheet } from './render/contactSheet.js';
import { parseOptions, USAGE } from './render/options.js';
import { renderPhoto } from './render/renderPhoto.js';

let options;
try {
  options = parseOptions(process.argv.slice(2));
  await mkdir(options.out, { recursive: true });
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(2);
}

// A photo with no product is an answer. One that cannot be processed fails the command, after the rest.
function unprocessed({ code = 'worker_failed', message }) {
  process.exitCode = 1;
  return { report: { errorCode: code, message }, pictures: Array(2 + options.backgrounds.length).fill(null) };
}

const summaryOf = ({ errorCode, message, results }) =>
  errorCode
    ? [errorCode, message].filter(Boolean)
    : [
        'cut out',
        ...Object.entries(results).map(([name, result]) => `${name} ${result.errorCode ?? 'done'}`),
      ];

const rows = [];
for (const photo of options.photos) {
  const { report, pictures } = await renderPhoto(photo, options).catch(unprocessed);
  await writeFile(join(options.out, `${photo.name}.json`), `${JSON.stringify(report, null, 2)}\n`);
  console.log(`${photo.name}: ${summaryOf(report).join(', ')}`);
  rows.push(pictures);
}
await writeContactSheet(join(options.out, 'contact-sheet.jpg'), rows);
