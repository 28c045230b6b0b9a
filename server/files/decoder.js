// The process that `images.js` starts. It answers each job with `{bytes}`, with the picture's
// `{problem}`, or with a `{fault}` of its own.
import { open } from 'node:fs/promises';
import sharp from 'sharp';

// An ordinary JPEG is decoded a few lines at a time. Any other kind can need memory for every pixel,
// and a PNG or WebP for hundreds of whole lines while it is resized.
const ORDINARY_JPEG_MEGAPIXELS = 120;
const WIDTH_MAX = 10_000;
// libvips gives no error codes, so a fault of the machine's is told by its words.
const MACHINE_FAULT = /memory|allocat|thread|too many open files|input\/output|no space/i;

// No other decoder in libvips is ever given a stranger's bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
// The cache would keep decoded pixels, and removed files open.
sharp.cache(false);
sharp.concurrency(1);

function sizeProblem({ format, width, height, channels, depth, isProgressive }, decodedMegabytes) {
  const isJpeg = format === 'jpeg';
  const bytesAPixel = channels * (isJpeg || depth === 'ushort' ? 2 : 1);
  const max =
    isJpeg && !isProgressive
      ? ORDINARY_JPEG_MEGAPIXELS
      : Math.floor(decodedMegabytes / Math.max(bytesAPixel, 4));
  if (width * height > max * 1e6) return { code: 'photo_too_many_pixels', params: { max } };
  if (isJpeg || width <= WIDTH_MAX) return undefined;
  return { code: 'field_invalid', params: { expected: `at most ${WIDTH_MAX} pixels wide` } };
}

/** A picture upright, in sRGB, without metadata and within `side`: a JPEG, or a WebP if it has transparency. */
async function shrink({ location, side, failOn, decodedMegabytes }) {
  // libvips would call a file that it cannot open an unknown format.
  await (await open(location)).close();
  const image = sharp(location, { failOn, limitInputPixels: false, autoOrient: true });
  const header = await image.metadata();
  const problem = sizeProblem(header, decodedMegabytes);
  if (problem) return { problem };
  const bytes = await image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .toFormat(header.hasAlpha ? 'webp' : 'jpeg')
    .toBuffer();
  return { bytes };
}

const answerFor = ({ syscall, message }) =>
  syscall || MACHINE_FAULT.test(message)
    ? { fault: message }
    : { problem: { code: 'photo_unreadable' } };

process.on('message', async (job) => {
  const answer = job.isProbe ? {} : await shrink(job).catch(answerFor);
  if (process.connected) process.send(answer);
});

// systemd and Ctrl-C signal the whole process group, while the server still has uploads to finish.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
