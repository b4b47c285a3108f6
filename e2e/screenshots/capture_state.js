import fs from 'node:fs/promises';
import path from 'node:path';
import {expect, test} from '../support/fixtures';

/** A line of an ARIA snapshot for a control that has no accessible name. */
const UNNAMED_CONTROL_PATTERN =
  /- (button|menuitem|radio|searchbox|slider|switch|tab|textbox)\b(?! ")/;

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
 * A state fails if one of its controls has no accessible name.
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
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(
      UNNAMED_CONTROL_PATTERN,
    );
  });
}
