import {launchTablet} from '../support/tablet';

const fontSubstitutions = [
  {requestedFont: '휴먼명조', usedFont: 'Noto Serif KR'},
];

async function loadFontNote({root}, documentId) {
  await root.openReader(documentId);
  await root.reader.fontNote.load();
  return root.reader.fontNote;
}

test('a document whose fonts are all present has no note', async () => {
  const tablet = await launchTablet();
  const {id} = await tablet.importDocument();

  const fontNote = await loadFontNote(tablet, id);

  expect(fontNote.isVisible).toBe(false);
});

test('a dismissal survives a restart', async () => {
  const tablet = await launchTablet();
  const {id} = await tablet.importDocument({fontSubstitutions});
  await (await loadFontNote(tablet, id)).dismiss();

  const fontNote = await loadFontNote(await tablet.restart(), id);

  expect(fontNote.isVisible).toBe(false);
});

test('a dismissal does not hide the note of another document', async () => {
  const tablet = await launchTablet();
  const report = await tablet.importDocument({fontSubstitutions});
  const review = await tablet.importDocument({
    name: 'Review.pdf',
    fontSubstitutions,
  });
  await (await loadFontNote(tablet, report.id)).dismiss();

  const fontNote = await loadFontNote(tablet, review.id);

  expect(fontNote.isVisible).toBe(true);
});
