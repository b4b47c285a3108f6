import {createRequire} from 'node:module';
import {buffer} from 'node:stream/consumers';
import PdfDocument from 'pdfkit';

const TEAL = '#0F5C63';
const INK = '#22272E';
const MARGIN = 64;

function resolveFont(weight) {
  return createRequire(import.meta.url).resolve(
    `pretendard/dist/public/static/alternative/Pretendard-${weight}.ttf`,
  );
}

function writeCover(pdf, {organization, title, subtitle, chapters}) {
  pdf.rect(0, 0, pdf.page.width, 400).fill(TEAL);
  pdf.fillColor('#FFFFFF');
  pdf.font('regular').fontSize(22).text(organization, MARGIN, 190);
  pdf.font('bold').fontSize(46).text(title).moveDown(0.3);
  pdf.font('regular').fontSize(16).text(subtitle);
  pdf.fillColor(INK);
  chapters.forEach((chapter, chapterIndex) =>
    pdf.text(chapter.title, MARGIN, 470 + chapterIndex * 40, {
      goTo: chapter.title,
    }),
  );
}

function writeBarChart(pdf, {title, values}) {
  const maxValue = Math.max(...Object.values(values));
  pdf.font('bold').fontSize(13).fillColor(TEAL).text(title, MARGIN, 430);
  pdf.font('regular').fontSize(12);
  Object.entries(values).forEach(([label, value], rowIndex) => {
    const y = 468 + rowIndex * 40;
    const barWidth = (320 * value) / maxValue;
    pdf.roundedRect(150, y, barWidth, 24, 4).fill('#5BB3AE');
    pdf.fillColor(INK).text(label, MARGIN, y + 5);
    pdf.text(String(value), 158 + barWidth, y + 5);
  });
}

function writeChapter(pdf, {title, sections, chart}) {
  pdf.addPage().addNamedDestination(title);
  const outlineItem = pdf.outline.addItem(title);
  pdf.font('bold').fontSize(30).fillColor(TEAL).text(title);
  for (const [heading, body] of sections) {
    outlineItem.addItem(heading);
    pdf
      .font('bold')
      .fontSize(17)
      .fillColor(INK)
      .moveDown(1.4)
      .text(heading)
      .moveDown(0.4);
    pdf.font('regular').fontSize(13).text(body, {lineGap: 6});
  }
  writeBarChart(pdf, chart);
}

export function createPdfBytes(content) {
  // A fixed date keeps the output identical from run to run.
  const info = {Title: content.title, CreationDate: new Date('2027-01-04')};
  const pdf = new PdfDocument({size: 'A4', margin: MARGIN, info});
  pdf.registerFont('regular', resolveFont('Regular'));
  pdf.registerFont('bold', resolveFont('Bold'));
  writeCover(pdf, content);
  content.chapters.forEach(chapter => writeChapter(pdf, chapter));
  pdf.end();
  return buffer(pdf);
}
