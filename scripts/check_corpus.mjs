// Runs every file of a corpus through the app, and compares it with manifest.json.
import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {chromium} from '@playwright/test';
import {
  findDifferences,
  matchHeadings,
  scoreHeadings,
} from './corpus/compare_results.mjs';
import {bundleForPage} from './support/bundle_for_page.mjs';
import {getLaunchOptions} from './support/chromium.js';
import {startPreviewServer} from './support/preview_server.mjs';

const USAGE =
  'Usage: npm run corpus -- <directory> [--report <file>] [--skip-slow] [--filter <text>]';

// rhwp takes minutes to lay out this one table.
const SLOW_FILE = 'hwp/table-single-landscape-162p.hwp';

const MIN_HEADING_SCORE = 0.9;

function readOptions() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      report: {type: 'string'},
      filter: {type: 'string', default: ''},
      'skip-slow': {type: 'boolean'},
    },
  });
  if (positionals.length !== 1) {
    console.error(USAGE);
    process.exit(2);
  }
  // npm runs a script in the project directory, and keeps the caller's here.
  const resolvePath = value => path.resolve(process.env.INIT_CWD ?? '', value);
  return {
    directory: resolvePath(positionals[0]),
    reportPath: values.report && resolvePath(values.report),
    isSelected: ({file}) =>
      file.includes(values.filter) &&
      !(values['skip-slow'] && file === SLOW_FILE),
  };
}

/** Returns a file input in the running app, through which files reach it. */
async function launchApp(browser, url) {
  const page = await browser.newPage();
  // Against `npm run dev`, a saved source file must not reload the page.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto(`${url}/?samples=none`);
  await page.waitForFunction(() => window.galpi);
  await page.addScriptTag({
    content: bundleForPage('scripts/corpus/inspect_file.js', 'corpus'),
  });
  return page.evaluateHandle(() =>
    document.body.appendChild(
      Object.assign(document.createElement('input'), {type: 'file'}),
    ),
  );
}

async function inspectEntry(fileInput, directory, {file, expected}) {
  await fileInput.setInputFiles(path.join(directory, file));
  const queries = (expected.search ?? []).map(({query}) => query);
  const {result, ...details} = await fileInput
    .evaluate(
      (input, options) => window.corpus.inspectFile(input.files[0], options),
      {
        password: expected.password,
        queries,
      },
    )
    .catch(error => ({result: error.message}));
  return {file, result, pageCount: null, search: [], outline: [], ...details};
}

/** Prints the entry's differences, and returns whether all of them are known. */
function checkEntry(actual, entry) {
  const differences = findDifferences(actual, entry);
  const hasPassed = differences.every(({isKnown}) => isKnown);
  console.log(`${hasPassed ? 'ok  ' : 'FAIL'} ${entry.file}`);
  for (const {message, isKnown} of differences) {
    console.log(
      `       ${isKnown ? 'known engine difference: ' : ''}${message}`,
    );
  }
  return hasPassed;
}

/** Prints recall and precision, and returns whether both are high enough. */
function checkHeadings(report, entries) {
  const results = entries.flatMap(({file, expected: {headings}}, index) =>
    headings ? [{file, ...matchHeadings(report[index].outline, headings)}] : [],
  );
  if (results.length === 0) {
    return true;
  }
  for (const {file, missing, extra} of results) {
    missing.forEach(({title}) =>
      console.log(`${file}: missing heading ${title}`),
    );
    extra.forEach(({title}) => console.log(`${file}: extra heading ${title}`));
  }
  const {recall, precision} = scoreHeadings(results);
  console.log(
    `Headings: recall ${recall.toFixed(3)}, precision ${precision.toFixed(3)}`,
  );
  return Math.min(recall, precision) >= MIN_HEADING_SCORE;
}

/** Yields {entry, actual} for each manifest entry. */
async function* inspectEntries(directory, entries) {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const fileInput = await launchApp(browser, server.url);
    for (const entry of entries) {
      yield {entry, actual: await inspectEntry(fileInput, directory, entry)};
    }
  } finally {
    await browser.close();
    server.close();
  }
}

async function checkCorpus({directory, reportPath, isSelected}) {
  const manifestPath = path.join(directory, 'manifest.json');
  const entries = JSON.parse(fs.readFileSync(manifestPath)).filter(isSelected);
  const report = [];
  let passCount = 0;
  for await (const {entry, actual} of inspectEntries(directory, entries)) {
    report.push(actual);
    passCount += checkEntry(actual, entry) ? 1 : 0;
  }
  if (reportPath) {
    fs.writeFileSync(reportPath, `${JSON.stringify(report, null, 2)}\n`);
  }
  const haveHeadingsPassed = checkHeadings(report, entries);
  console.log(`${passCount} of ${entries.length} files passed`);
  return haveHeadingsPassed && passCount === entries.length;
}

process.exitCode = (await checkCorpus(readOptions())) ? 0 : 1;
