import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { pathOfFile } from '../files/store.js';
import { assertRefused } from './support/assertions.js';
import { JPEG } from './support/company.js';
import { testServer } from './support/server.js';

const server = await testServer();
const { dataDir } = server.config;
const office = await server.company();
const worker = await office.hire();
const job = await office.underWay(worker);

const RED = { r: 220, g: 30, b: 30 };
const plain = (width, height, background = RED) =>
  sharp({ create: { width, height, channels: background.alpha == null ? 3 : 4, background } });

/** As a phone stores a portrait shot: on its side, with where it was taken. */
const FROM_CAMERA = await plain(3000, 1500)
  .withMetadata({ orientation: 6 })
  .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 0/1' } })
  .jpeg()
  .toBuffer();

const open = (url, who = worker) => who.call('GET', url);
const setLogo = (bytes) => office.upload('PUT', '/office/logo', bytes);
const sendPhoto = (bytes) =>
  worker.upload('POST', '/photos', bytes, {
    id: randomUUID(),
    parentType: 'job',
    parentId: job.id,
  });

const filesOnDisk = async () =>
  (await readdir(dataDir, { recursive: true }))
    .filter((name) => /^(photos|resized)\/..\/|^incoming\//.test(name))
    .sort();

/** Describes what a phone gets, after checking that it has no metadata and the right media type. */
async function served(url) {
  const { status, headers, bytes } = await open(url);
  assert.equal(status, 200);
  const { format, width, height, exif, xmp, icc, space, pages } = await sharp(bytes).metadata();
  assert.deepEqual(
    [headers['content-type'], space, exif ?? xmp ?? icc ?? pages],
    [`image/${format}`, 'srgb', undefined],
  );
  return `${format} ${width}x${height}`;
}

const firstPixel = async (url) => [
  ...(
    await sharp((await open(url)).bytes)
      .raw()
      .toBuffer()
  ).subarray(0, 4),
];

/** A JPEG whose header claims another size. */
function claiming(jpeg, width, height) {
  const bytes = Buffer.from(jpeg);
  const frame = bytes.toString('latin1').search(/\xff[\xc0\xc2]\0\x11/);
  bytes.writeUInt16BE(height, frame + 5);
  bytes.writeUInt16BE(width, frame + 7);
  return bytes;
}

test('the office’s picture is stored upright, small and without its position', async () => {
  const { logoUrl } = (await setLogo(FROM_CAMERA)).body;
  assert.equal(await served(logoUrl), 'jpeg 1024x2048');
  assert.equal(await served(`${logoUrl}?size=thumb`), 'jpeg 200x400');
  await assertRefused(open(`${logoUrl}?size=huge`), 422, 'field_invalid', 'size');
});

test('every kind of picture that an office brings keeps its colour', async () => {
  const frames = [RED, { r: 0, g: 0, b: 255 }].map((it) => plain(60, 40, it).png().toBuffer());
  const kinds = {
    cmyk: plain(60, 40).withIccProfile('cmyk').toColourspace('cmyk').jpeg(),
    'wide colour': plain(60, 40).withIccProfile('p3').jpeg(),
    progressive: plain(60, 40).jpeg({ progressive: true }),
    '16-bit': plain(60, 40).toColourspace('rgb16').png(),
    interlaced: plain(60, 40).png({ progressive: true }),
    palette: plain(60, 40).png({ palette: true }),
    webp: plain(60, 40).webp(),
    animated: sharp(await Promise.all(frames), { join: { animated: true } }).webp(),
  };
  for (const [kind, image] of Object.entries(kinds)) {
    const { logoUrl } = (await setLogo(await image.toBuffer())).body;
    assert.match(await served(logoUrl), / 60x40$/, kind);
    const pixel = await firstPixel(logoUrl);
    assert.ok(
      Object.values(RED).every((level, at) => Math.abs(level - pixel[at]) < 20),
      `${kind}: ${pixel}`,
    );
  }
});

test('a transparent logo stays transparent, in both sizes', async () => {
  const logo = await plain(800, 400, { ...RED, alpha: 0 })
    .png()
    .toBuffer();
  const { logoUrl } = (await setLogo(logo)).body;
  for (const url of [logoUrl, `${logoUrl}?size=thumb`]) {
    assert.match(await served(url), /^webp/);
    assert.equal((await firstPixel(url))[3], 0);
  }
});

test('a worker’s photo is kept as sent, and its thumbnail is clean and as private', async () => {
  const { remoteUrl } = (await sendPhoto(FROM_CAMERA)).body;
  const thumb = `${remoteUrl}?size=thumb`;
  const sizes = await Promise.all([served(thumb), served(thumb)]);
  assert.deepEqual([...sizes, await served(thumb)], Array(3).fill('jpeg 200x400'));
  assert.deepEqual((await open(remoteUrl)).bytes, FROM_CAMERA);
  await assertRefused(open(thumb, await office.hire()), 404, 'not_found');
});

test('what only starts like a picture is refused, and leaves nothing', async () => {
  const before = await filesOnDisk();
  const progressive = await sharp(JPEG).jpeg({ progressive: true }).toBuffer();
  const half = (bytes) => bytes.subarray(0, bytes.length / 2);
  const drawing = Buffer.from('\xff\xd8\xff<svg width="9" height="9"/>', 'latin1');
  for (const bytes of [
    JPEG.subarray(0, 4),
    half(JPEG),
    half(FROM_CAMERA),
    half(progressive),
    drawing,
  ]) {
    for (const send of [sendPhoto, setLogo])
      await assertRefused(send(bytes), 422, 'photo_unreadable', 'file');
  }
  for (const format of ['png', 'webp']) {
    const whole = await sharp(JPEG).toFormat(format).toBuffer();
    await assertRefused(setLogo(half(whole)), 422, 'photo_unreadable', 'file');
    await assertRefused(sendPhoto(whole), 422, 'photo_not_jpeg', 'file');
  }
  await assertRefused(setLogo(await plain(9, 9).gif().toBuffer()), 422, 'picture_unsupported');
  assert.equal((await office.upload('PUT', '/office/logo', JPEG, { name: 'x' })).status, 422);
  assert.deepEqual(await filesOnDisk(), before);
});

test('a small file that would fill the memory is refused by its header', async () => {
  const [ordinary, progressive] = await Promise.all(
    [false, true].map((it) => plain(16, 16).jpeg({ progressive: it }).toBuffer()),
  );
  for (const [bytes, limit] of [
    [claiming(ordinary, 60_000, 60_000), /120 megapixels/],
    [claiming(progressive, 6000, 4000), /17 megapixels/],
  ]) {
    const { message } = await assertRefused(sendPhoto(bytes), 422, 'photo_too_many_pixels', 'file');
    assert.match(message, limit);
  }
  const strip = await plain(10_001, 1).png().toBuffer();
  await assertRefused(setLogo(strip), 422, 'field_invalid', 'file');
});

/** A picture as it was stored before uploads were decoded. */
async function storedAsSent(bytes) {
  const [id, file] = [randomUUID(), `${randomUUID()}.jpg`];
  await mkdir(path.dirname(pathOfFile(dataDir, file)), { recursive: true });
  await writeFile(pathOfFile(dataDir, file), bytes);
  await server.database.write((db) =>
    db.insertInto('pictures').values({ id, companyId: office.id, file }).execute(),
  );
  return { url: `/pictures/${id}`, file };
}

test('a picture that was stored as sent is cleaned when served', async () => {
  assert.equal(await served((await storedAsSent(FROM_CAMERA)).url), 'jpeg 1024x2048');
  const cut = await storedAsSent(FROM_CAMERA.subarray(0, -5000));
  assert.equal(await served(cut.url), 'jpeg 1024x2048');
  await assertRefused(open((await storedAsSent(JPEG.subarray(0, 4))).url), 404, 'not_found');

  const lost = await storedAsSent(JPEG);
  await rm(pathOfFile(dataDir, lost.file));
  await assertRefused(open(lost.url), 404, 'not_found');
});

test('replaced and removed pictures stop being served, and leave the disk', async () => {
  await setLogo(JPEG);
  const before = await filesOnDisk();
  const item = await office.post('/office/catalog-items', { name: 'Towel', kind: 'linen' });
  const itemPath = `/office/catalog-items/${item.id}`;
  const housePath = `/office/properties/${office.property.id}/photos`;
  const urls = [];
  async function add(method, route) {
    const { body } = await office.upload(method, route, JPEG);
    urls.push(body.logoUrl ?? body.imageUrl ?? body.housePhotoUrls.at(-1));
    await served(`${urls.at(-1)}?size=thumb`);
  }
  for (let round = 0; round < 2; round += 1) {
    await add('PUT', '/office/logo');
    await add('PUT', `${itemPath}/picture`);
    await add('POST', housePath);
  }
  await office.delete(itemPath);
  await office.delete(housePath);
  await assertRefused(office.upload('PUT', `${itemPath}/picture`, JPEG), 404, 'not_found');
  const last = await Promise.all([setLogo(JPEG), setLogo(JPEG), setLogo(JPEG)]);
  assert.deepEqual(
    last.map(({ status }) => status),
    [200, 200, 200],
  );

  for (const url of urls) await assertRefused(open(`${url}?size=thumb`), 404, 'not_found');
  assert.equal((await filesOnDisk()).length, before.length);
  await served((await office.get('/office/company')).logoUrl);
});
