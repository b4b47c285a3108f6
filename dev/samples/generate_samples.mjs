// Writes the sample documents. Their organizations and figures are fictional.
import fs from 'node:fs';
import form from './content/form.mjs';
import minutes from './content/minutes.mjs';
import report from './content/report.mjs';
import review from './content/review.mjs';
import worksheet from './content/worksheet.mjs';
import {createHwpBytes} from './write_hwp.mjs';
import {createPdfBytes} from './write_pdf.mjs';

const OUTPUT_DIRECTORY = new URL('../public/samples/', import.meta.url);

const samples = {
  'report.hwp': createHwpBytes(report, 'hwp'),
  'form.hwpx': createHwpBytes(form, 'hwpx'),
  'worksheet.hwp': createHwpBytes(worksheet, 'hwp'),
  'minutes.hwp': createHwpBytes(minutes, 'hwp'),
  'review.pdf': await createPdfBytes(review),
};

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const [fileName, bytes] of Object.entries(samples)) {
  fs.writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), bytes);
}
