import chunk from 'lodash/chunk';
import range from 'lodash/range';
import {expect, test} from './support/fixtures';
import {createMutatedFile} from './support/mutation/mutated_files';
import {
  dismissRefusal,
  importWithoutPicker,
  listDocumentData,
  readDocument,
} from './support/robustness';

const FIRST_SEED = Number(process.env.GALPI_MUTATION_SEED ?? 1);
const INPUT_COUNT = Number(process.env.GALPI_MUTATION_COUNT ?? 40);

/** These share one launch, so damage to the app or the engine accumulates. */
const INPUTS_PER_TEST = 100;

const INPUT_TIMEOUT_MS = 120000;

// Files in memory, few pixels and no transitions keep a long run short.
test.use({
  deviceName: 'temporary',
  viewport: {width: 320, height: 400},
  contextOptions: {reducedMotion: 'reduce'},
});

async function openAndDelete(app, documentId) {
  const isDrawn = await readDocument(app, documentId);
  await app.page.evaluate(
    id => window.galpi.root.library.deleteDocument(id),
    documentId,
  );
  return isDrawn ? 'opened' : 'opened with a failed page';
}

/** The outcome becomes an annotation, which the JSON reporter lists. */
async function checkFile(app, file) {
  const {documentId, errorCode} = await importWithoutPicker(app, file);
  if (errorCode) {
    await dismissRefusal(app, errorCode);
  }
  const outcome = errorCode ?? (await openAndDelete(app, documentId));
  test.info().annotations.push({type: outcome, description: file.name});
  await expect.poll(() => listDocumentData(app)).toEqual([]);
}

const SEEDS = range(FIRST_SEED, FIRST_SEED + INPUT_COUNT);

for (const seeds of chunk(SEEDS, INPUTS_PER_TEST)) {
  test(`mutated files ${seeds[0]} to ${seeds.at(-1)} open or are refused, and a good file opens next`, async ({
    app,
  }) => {
    // Each step has its own timeout.
    test.setTimeout(0);

    for (const file of seeds.map(createMutatedFile)) {
      await test.step(file.name, () => checkFile(app, file), {
        timeout: INPUT_TIMEOUT_MS,
      });
    }

    await app.openSample('report');
  });
}
