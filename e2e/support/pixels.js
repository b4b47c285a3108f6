import {PNG} from 'pngjs';

// An image is {width, height, data}, with four bytes for each pixel.

export function isDark(rgb) {
  return Math.max(...rgb) < 128;
}

/** `options` go to Playwright's `screenshot`. */
export async function captureWindow(app, options) {
  return PNG.sync.read(await app.page.screenshot({scale: 'css', ...options}));
}

export function cropImage(image, {x, y, width, height}) {
  const target = new PNG({width, height});
  PNG.bitblt(image, target, x, y, width, height);
  return target;
}

export function getColor({data, width}, x, y) {
  const offset = (y * width + x) * 4;
  return [data[offset], data[offset + 1], data[offset + 2]];
}

export async function readWindowColor(app, {x, y}) {
  const clip = {x, y, width: 1, height: 1};
  return getColor(await captureWindow(app, {clip}), 0, 0);
}

/** Returns the {x, y} of each pixel for which `isMatch(rgb)`. */
export function findPixels(image, isMatch) {
  const pixels = [];
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      if (isMatch(getColor(image, x, y))) {
        pixels.push({x, y});
      }
    }
  }
  return pixels;
}

export function countDarkPixels(image) {
  return findPixels(image, isDark).length;
}

/** `clip` is a box of the window. */
export async function countWindowPixels(app, clip, isMatch) {
  return findPixels(await captureWindow(app, {clip}), isMatch).length;
}
