import fc from 'fast-check';
import {assignSetFields} from '../../src/utils/ink/document_version';
import {incrementVector} from '../../src/utils/sync/version_vector';
import {getIds, launchWithDocument} from '../support/ink';
import {createStroke} from '../support/strokes';

/** Each operation starts at once. The caller decides how long it runs alone. */
async function createOperations() {
  const context = await launchWithDocument({name: 'Review.pdf'});
  const {annotations, documentId, fileSystem} = context;
  const annotationSet = await annotations.open(documentId);
  const writeText = jest.spyOn(fileSystem, 'writeText');
  const expectedIds = [];

  const operations = {
    draw() {
      const stroke = createStroke({pageIndex: expectedIds.length % 2});
      annotationSet.addStrokes([stroke]);
      expectedIds.push(stroke.id);
    },
    save: () => annotationSet.save(),
    rename: () =>
      annotations.setTitle(documentId, `Plan ${expectedIds.length}`),
    failNextWrite() {
      writeText.mockRejectedValueOnce(new Error('writeText failed'));
    },
    async receiveStroke() {
      const version = await annotations.readVersion(documentId);
      const {strokes, versionVector} = version.annotationSet;
      const stroke = createStroke();
      const remoteVersion = assignSetFields(version, {
        strokes: [...strokes, stroke],
        versionVector: incrementVector(versionVector, 'other'),
      });
      if (
        await annotations.replaceVersion(
          documentId,
          remoteVersion,
          versionVector,
        )
      ) {
        expectedIds.push(stroke.id);
      }
    },
  };
  return {...context, operations, expectedIds, writeText};
}

async function runInterleaved(operations, steps) {
  const results = [];
  for (const [name, microtaskCount] of steps) {
    results.push(Promise.allSettled([operations[name]()]));
    for (let count = 0; count < microtaskCount; count++) {
      await null;
    }
  }
  await Promise.all(results);
}

test('no interleaving of drawing, saves, sync and failed writes loses a stroke', async () => {
  const arbitrarySteps = fc.array(
    fc.tuple(
      fc.constantFrom(
        'draw',
        'save',
        'rename',
        'failNextWrite',
        'receiveStroke',
      ),
      fc.nat(120),
    ),
    {minLength: 10, maxLength: 40},
  );
  await fc.assert(
    fc.asyncProperty(arbitrarySteps, async steps => {
      const context = await createOperations();

      await runInterleaved(context.operations, steps);
      context.writeText.mockRestore();
      await context.annotations.close(context.documentId);

      const {strokes} = await context.readStoredSet();
      expect(getIds(strokes).sort()).toEqual(context.expectedIds.sort());
    }),
    {seed: 20260302, numRuns: 60},
  );
});
