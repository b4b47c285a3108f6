import path from 'node:path';
import {expect} from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import i18n from '../../src/locales';
import {readSample} from './samples';
import {runWithoutTimeouts} from './timing';

/** The steps that most end-to-end tests share, on one preview tablet. */
export default class AppDriver {
  constructor(page, {languageCode = 'en', deviceName = 'default'} = {}) {
    this.page = page;
    this.deviceName = deviceName;
    this.t = i18n.getFixedT(languageCode);
  }

  /** Starts the app. A second call is a restart with the same storage. */
  async launch({samples = 'none'} = {}) {
    const query = new URLSearchParams({samples, device: this.deviceName});
    await this.page.goto(`${process.env.GALPI_PREVIEW_URL}/?${query}`);
    await this.page.waitForFunction(() => window.galpi);
  }

  /** `key` is a locale key. */
  getButton(key, values) {
    return this.page.getByRole('button', {
      name: this.t(key, values),
      exact: true,
    });
  }

  getText(key, values) {
    return this.page.getByText(this.t(key, values), {exact: true});
  }

  getMenuItem(key) {
    return this.page.getByRole('menuitem', {name: this.t(key), exact: true});
  }

  /** A document's label in the Library starts with its title. */
  getDocumentCard(title) {
    return this.page.getByRole('button', {
      name: new RegExp(`^${escapeRegExp(title)}, `),
    });
  }

  getPage(pageIndex) {
    return this.page.getByTestId(`page-${pageIndex}`);
  }

  /** Waits until every visible tile of the page is shown. */
  async waitForSharpPage(pageIndex) {
    await expect(this.getPage(pageIndex)).toHaveAttribute('aria-busy', 'false');
  }

  async pickFiles(files) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton('library.import').click();
    await (await fileChooser).setFiles(files);
  }

  async importFile(file) {
    await this.pickFiles([file]);
    const card = this.getDocumentCard(path.parse(file.name).name);
    await expect(card).toBeVisible();
    return card;
  }

  openDocument(title) {
    return runWithoutTimeouts(this.page, () =>
      this.getDocumentCard(title).click(),
    );
  }

  async openFile(file) {
    await this.importFile(file);
    await this.openDocument(path.parse(file.name).name);
    await this.waitForSharpPage(0);
  }

  importSample(sampleName) {
    return this.importFile(readSample(sampleName));
  }

  openSample(sampleName) {
    return this.openFile(readSample(sampleName));
  }

  updateSettings(fields) {
    return this.page.evaluate(
      values => window.galpi.root.settings.update(values),
      fields,
    );
  }
}
