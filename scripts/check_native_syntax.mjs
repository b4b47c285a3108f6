// Parses every Swift and Kotlin file. It needs no platform SDK and checks no types.
import {execFileSync, spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {PROJECT_DIRECTORY} from './support/run_command.mjs';

function listSourceFiles(pattern) {
  const output = execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', pattern],
    {cwd: PROJECT_DIRECTORY, encoding: 'utf8'},
  );
  return output.trim().split('\n');
}

/** The parser represents a missing token as an empty node. */
function findErrorNodes(node) {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

function findSwiftErrors(filePath) {
  const source = readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
  return findErrorNodes(parse('swift', source).root()).map(node => {
    const {line, column} = node.range().start;
    return `${filePath}:${line + 1}:${column + 1}: syntax error`;
  });
}

function checkSwift(filePaths) {
  registerDynamicLanguage({swift});
  const errors = filePaths.flatMap(findSwiftErrors);
  errors.forEach(error => console.error(error));
  return errors.length === 0;
}

function checkKotlin(filePaths) {
  const {status, error} = spawnSync('ktlint', ['--relative', ...filePaths], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
  if (error) {
    console.error(`ktlint must be on PATH: ${error.message}`);
  }
  return status === 0;
}

const CHECKS = {'*.swift': checkSwift, '*.kt': checkKotlin};

for (const [pattern, checkFiles] of Object.entries(CHECKS)) {
  const filePaths = listSourceFiles(pattern);
  if (checkFiles(filePaths)) {
    console.log(`${pattern}: ${filePaths.length} files have no errors`);
  } else {
    process.exitCode = 1;
  }
}
