import fc from 'fast-check';
import {createExportFileName} from '../../src/utils/files/file_names';

test.each([
  ['2027년 업무계획 (안)', '2027년 업무계획 (안).pdf'],
  ['100% 달성 🎉', '100% 달성 🎉.pdf'],
  ['1/4분기: "요약"?', '1_4분기_ _요약__.pdf'],
  ['../..\\secret', '__.._secret.pdf'],
  ['.hidden', '_hidden.pdf'],
  ['a\0b\nc', 'a b c.pdf'],
  ['', '_.pdf'],
])('the title %j is exported as %j', (title, fileName) => {
  expect(createExportFileName(title, 'pdf')).toBe(fileName);
});

test('a long title is cut between characters', () => {
  expect(createExportFileName('😀'.repeat(200), 'hopa')).toBe(
    `${'😀'.repeat(60)}.hopa`,
  );
});

test('every file name fits in 255 bytes, also when it is decomposed', () => {
  const titles = fc.string({unit: 'grapheme', maxLength: 300, size: 'max'});

  fc.assert(
    fc.property(titles, title => {
      const fileName = createExportFileName(title, 'hopa').normalize('NFD');
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    {seed: 1, examples: [['뷁'.repeat(255)]]},
  );
});
