import CFB from 'cfb';
import {
  getEngineFrame,
  killEngine,
  openInRenderer,
  renderPixels,
} from './support/engine';
import {expect, test} from './support/fixtures';
import {createEditedReport, createPictureHwpFile} from './support/hwp_files';
import {createPdfFile} from './support/pdf_files';
import {countDarkPixels, cropImage, getColor} from './support/pixels';
import {getPageIndicator, goToPage, setZoom} from './support/reader';
import {createFile, readSample} from './support/samples';

const INVERSION_MATRIX = [
  [-1, 0, 0, 0, 1],
  [0, -1, 0, 0, 1],
  [0, 0, -1, 0, 1],
  [0, 0, 0, 1, 0],
].flat();

test('the same page renders again after the engine is killed while reading', async ({
  app,
}) => {
  await app.openSample('report');
  await goToPage(app, 5);

  await killEngine(app);
  await setZoom(app, 3);

  await app.waitForSharpPage(4);
  await expect(getPageIndicator(app)).toHaveText('5 / 10');
});

test('a timeout ends an engine that is in an endless loop', async ({app}) => {
  const report = await openInRenderer(app, readSample('report'));
  await getEngineFrame(app).evaluate(
    "addEventListener('message', () => { for (;;); }, true)",
  );

  const errorCode = await report.evaluate(openDocument =>
    openDocument
      .sendRequest('getOutline', {}, {timeoutMs: 1000})
      .catch(error => error.code),
  );
  const outline = await report.evaluate(openDocument =>
    openDocument.getOutline(),
  );

  expect(errorCode).toBe('ENGINE_FAILED');
  expect(outline[0]).toEqual({title: '1. 2026년 평가', level: 1, pageIndex: 1});
});

test('the engine cannot send a request to another origin', async ({
  app,
  page,
}) => {
  await openInRenderer(app, readSample('form'));

  const violatedDirective = await getEngineFrame(app).evaluate(
    appUrl =>
      new Promise(resolve => {
        document.onsecuritypolicyviolation = event =>
          resolve(event.effectiveDirective);
        navigator.sendBeacon(appUrl);
      }),
    page.url(),
  );

  expect(violatedDirective).toBe('connect-src');
});

for (const sampleName of ['report', 'form', 'review']) {
  test(`a region of the ${sampleName} sample matches its full page`, async ({
    app,
  }) => {
    const sample = await openInRenderer(app, readSample(sampleName));
    const region = {x: 101, y: 123, width: 300, height: 300};
    const expected = cropImage(await renderPixels(sample, 0), region);

    const actual = await renderPixels(sample, 0, {region});

    expect(countDarkPixels(actual)).toBeGreaterThan(100);
    // Antialiasing may round differently.
    expect(
      actual.data.filter(
        (value, index) => Math.abs(value - expected.data[index]) > 8,
      ),
    ).toHaveLength(0);
  });

  test(`the first half of the ${sampleName} sample is unreadable`, async ({
    app,
  }) => {
    const {name, buffer} = readSample(sampleName);
    const file = createFile(name, buffer.subarray(0, buffer.length / 2));

    await expect(openInRenderer(app, file)).rejects.toThrow('FILE_UNREADABLE');
  });
}

test('a file that makes rhwp panic is unreadable, and the next one opens', async ({
  app,
}) => {
  const file = createEditedReport('Damaged.hwp', container =>
    CFB.utils.cfb_del(container, '/BodyText/Section0'),
  );

  await expect(openInRenderer(app, file)).rejects.toThrow('FILE_UNREADABLE');
  const report = await openInRenderer(app, readSample('report'));

  expect(await report.evaluate(({pageCount}) => pageCount)).toBe(10);
});

test('a picture that loads asynchronously is in the first image', async ({
  app,
}) => {
  const hwp = await openInRenderer(app, await createPictureHwpFile());

  expect(getColor(await renderPixels(hwp, 0), 150, 150)).toEqual([255, 0, 0]);
});

test('a picture with the grayscale effect is gray', async ({app}) => {
  const hwp = await openInRenderer(
    app,
    await createPictureHwpFile({effect: 'GrayScale'}),
  );

  expect(getColor(await renderPixels(hwp, 0), 150, 150)).toEqual([54, 54, 54]);
});

test('a colour matrix applies to the paper and to pictures', async ({app}) => {
  const hwp = await openInRenderer(app, await createPictureHwpFile());

  const image = await renderPixels(hwp, 0, {colorMatrix: INVERSION_MATRIX});

  expect(getColor(image, 0, 0)).toEqual([0, 0, 0]);
  expect(getColor(image, 150, 150)).toEqual([0, 255, 255]);
});

for (const rotation of [0, 90, 180, 270]) {
  test(`a box covers its character on a cropped page rotated by ${rotation}°`, async ({
    app,
  }) => {
    const pages = [{text: 'H', rotation, cropBox: [50, 300, 550, 800]}];
    const pdf = await openInRenderer(
      app,
      await createPdfFile('Rotated.pdf', pages),
    );
    const image = await renderPixels(pdf, 0);

    const {boxes} = await pdf.evaluate(openDocument =>
      openDocument.getTextLayer(0),
    );

    const [x, y, width, height] = boxes.map(value =>
      Math.round((value * 500) / 10000),
    );
    expect(Math.max(width, height)).toBeLessThan(36);
    expect(countDarkPixels(cropImage(image, {x, y, width, height}))).toBe(
      countDarkPixels(image),
    );
  });
}

test('a password with quotes and markup opens its PDF', async ({app}) => {
  const userPassword = '"\');</script>\\../%s';
  const file = await createPdfFile('Locked.pdf', [{text: 'Budget'}], {
    userPassword,
  });

  const pdf = await openInRenderer(app, file, userPassword);

  expect(
    await pdf.evaluate(openDocument => openDocument.getPageTexts(0, 1)),
  ).toEqual(['Budget']);
});

test('PDF text keeps the hyphen and the break at a line end', async ({app}) => {
  const file = await createPdfFile('Lines.pdf', [
    {text: 'The bud-\nget\ngrew'},
  ]);

  const pdf = await openInRenderer(app, file);

  expect(
    await pdf.evaluate(openDocument => openDocument.getPageTexts(0, 1)),
  ).toEqual(['The bud-\nget\ngrew']);
});

test('a missing serif font is replaced with a serif font', async ({app}) => {
  const report = await openInRenderer(app, readSample('report'));

  const substitutions = await report.evaluate(openDocument =>
    openDocument.getFontSubstitutions(),
  );

  expect(substitutions).toContainEqual({
    requestedFont: '함초롬바탕',
    usedFont: expect.stringMatching(/Serif|Myungjo|Batang/),
  });
});
