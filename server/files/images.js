import pLimit from 'p-limit';
import sharp from 'sharp';
import { invalidField, Refusal } from '../http/refusal.js';
import { SIDES } from './formats.js';

// An ordinary JPEG is decoded a few lines at a time. Any other kind can need memory for every pixel,
// and a PNG or WebP for hundreds of whole lines while it is resized.
const ORDINARY_JPEG_MEGAPIXELS = 120;
const WIDTH_MAX = 10_000;

// Many cameras write files that draw a warning and are whole.
const UPLOADED = { failOn: 'error', decodedMegabytes: 104 };
// What was stored before uploads were decoded cannot be refused, so whatever can be read is shown.
const STORED = { failOn: 'none', decodedMegabytes: 320 };

// No other decoder in libvips is ever given a stranger's bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
// The cache would keep decoded pixels, and removed files open.
sharp.cache(false);
sharp.concurrency(1);

// One at a time bounds the memory, and leaves a thread for files beside the two that hash passwords.
const inTurn = pLimit(1);

function checkSize({ format, width, height, channels, depth, isProgressive }, decodedMegabytes) {
  const isJpeg = format === 'jpeg';
  const bytesAPixel = channels * (isJpeg || depth === 'ushort' ? 2 : 1);
  const max =
    isJpeg && !isProgressive
      ? ORDINARY_JPEG_MEGAPIXELS
      : Math.floor(decodedMegabytes / Math.max(bytesAPixel, 4));
  if (width * height > max * 1e6) {
    throw new Refusal('photo_too_many_pixels', { field: 'file', params: { max } });
  }
  if (!isJpeg && width > WIDTH_MAX) throw invalidField('file', `at most ${WIDTH_MAX} pixels wide`);
}

/** A picture upright, in sRGB, without metadata and within `size`: a JPEG, or a WebP if it has transparency. */
async function shrink(location, size, { failOn, decodedMegabytes }) {
  try {
    const image = sharp(location, { failOn, limitInputPixels: false, autoOrient: true });
    const header = await image.metadata();
    checkSize(header, decodedMegabytes);
    return await image
      .resize(SIDES[size], SIDES[size], { fit: 'inside', withoutEnlargement: true })
      .toFormat(header.hasAlpha ? 'webp' : 'jpeg')
      .toBuffer();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('photo_unreadable', { field: 'file' });
  }
}

/** Gives the smaller picture's bytes, or refuses a file that is damaged or too large. */
export const shrinkUpload = (location, size) => inTurn(shrink, location, size, UPLOADED);

/** Gives the smaller picture's bytes, or nothing if the file cannot be shown. */
export const shrinkStored = (location, size) =>
  inTurn(shrink, location, size, STORED).catch(() => undefined);
