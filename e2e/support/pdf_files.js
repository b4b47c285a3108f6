import {buffer} from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import {createFile} from './samples';

/**
 * Builds a PDF for the file chooser. A page's `text` is set in 24 pt Helvetica,
 * 144 pt from the top and left of the unrotated page.
 *
 * @param {{text?: string, size?: number[], rotation?: number, cropBox?: number[]}[]} pages
 * @param {{userPassword?: string, ownerPassword?: string}} passwords
 */
export async function createPdfFile(name, pages, passwords = {}) {
  const pdf = new PdfDocument({
    autoFirstPage: false,
    pdfVersion: '1.7',
    ...passwords,
  });
  for (const {text = '', size = 'A4', rotation = 0, cropBox} of pages) {
    pdf.addPage({size});
    const pageDictionary = pdf.page.dictionary.data;
    pageDictionary.Rotate = rotation;
    pageDictionary.CropBox = cropBox ?? pageDictionary.MediaBox;
    pdf.fontSize(24).text(text, 144, 144);
  }
  pdf.end();
  return createFile(name, await buffer(pdf));
}
