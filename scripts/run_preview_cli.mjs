// Runs the Expo CLI with dev/ as its project root.
import path from 'node:path';
import {PROJECT_DIRECTORY, runExpo} from './support/run_command.mjs';

runExpo(process.argv.slice(2), path.join(PROJECT_DIRECTORY, 'dev'));
