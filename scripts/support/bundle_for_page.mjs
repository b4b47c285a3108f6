import esbuild from 'esbuild';
import {PROJECT_DIRECTORY} from './run_command.mjs';

/** Returns a script that puts the exports of a module in `window[globalName]`. */
export function bundleForPage(entryPath, globalName) {
  const {outputFiles} = esbuild.buildSync({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPath],
    bundle: true,
    globalName,
    write: false,
  });
  return `${outputFiles[0].text}window.${globalName} = ${globalName};`;
}
