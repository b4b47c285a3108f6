export const PAGE_SIZES_KEY = 'page-sizes';
export const PAGE_TEXTS_KEY = 'text';

/** Every name below starts with this. */
export function getNamePrefix(contentHash) {
  return `${contentHash}-`;
}

export function getDataName(contentHash, key) {
  return `${contentHash}-${key}.json`;
}

export function getCoverName(contentHash) {
  return `${contentHash}-cover.jpg`;
}

/** Pages are JPEG, which encodes several times as fast as PNG. */
export function getImageName(contentHash, {pageIndex, scale, region, isDark}) {
  const area = region
    ? [region.x, region.y, region.width, region.height].join('_')
    : 'page';
  return `${contentHash}-${pageIndex}-${scale}-${area}-${isDark ? 'dark' : 'light'}.jpg`;
}
