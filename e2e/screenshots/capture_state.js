import fs from 'node:fs/promises';
import path from 'node:path';
import {expect, test} from '../support/fixtures';

/** Returns a screenshot once two in a row are equal: no animation is running. */
async function takeStableScreenshot(page) {
  let image = Buffer.alloc(0);
  await expect(async () => {
    const previousImage = image;
    image = await page.screenshot({animations: 'disabled'});
    expect(image.equals(previousImage)).toBe(true);
  }).toPass({intervals: [400]});
  return image;
}

/**
 * Registers one state. `reachState({app, page, context})` starts on an empty
 * Library. A main screen is also captured in each theme, language and size.
 */
export function captureState(name, reachState, {isMainScreen = false} = {}) {
  const tag = isMainScreen ? ['@main'] : [];
  test(name, {tag}, async ({app, page, context}, {project}) => {
    await reachState({app, page, context});
    const fileName = `${name}.${project.name}.png`;
    await fs.writeFile(
      path.join(process.env.GALPI_SCREENSHOT_DIRECTORY, fileName),
      await takeStableScreenshot(page),
    );
  });
}
