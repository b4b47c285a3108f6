import path from 'node:path';
import isObject from 'lodash/isObject';
import SAMPLE_FILES from '../../../dev/samples/sample_files.json';
import {createPackageParts, zipPackage} from '../packages';
import {createFile, readSample} from '../samples';
import {
  flipBytes,
  replaceBinaryInteger,
  replaceDecimalNumber,
  truncateBytes,
} from './byte_mutations';
import {createRandom} from './random';
import {STREAM_MUTATIONS_BY_EXTENSION} from './stream_mutations';

const CONTAINER_MUTATIONS = [
  truncateBytes,
  flipBytes,
  replaceBinaryInteger,
  replaceDecimalNumber,
];

/** `undefined` removes the field. */
const WRONG_TYPES = [undefined, null, true, 7, '7', [], [null], {}, {x: {}}];

const EXTREME_VALUES_BY_TYPE = {
  number: [-1, 0, 5e-324, 1, 600, 20000, 2 ** 32, 2 ** 53 - 1, 1e308],
  string: ['', '__proto__', '../../x', '\0\ud800', '가'.repeat(100000)],
};

function listJsonFields(parent) {
  return Object.entries(parent).flatMap(([key, value]) => [
    {parent, key},
    ...(isObject(value) ? listJsonFields(value) : []),
  ]);
}

function createPackageFile(parts) {
  return createFile('Package.hopa', zipPackage(parts));
}

function replaceJsonField(file, random, getValues) {
  const parts = createPackageParts(file);
  const fields = [parts.manifest, parts.annotations].flatMap(listJsonFields);
  const {parent, key} = random.pickItemByKind(fields, field => field.key);
  parent[key] = random.pickItem(getValues(parent[key]));
  return createPackageFile(parts);
}

function mutateContainer({name, buffer}, random) {
  return createFile(name, random.pickItem(CONTAINER_MUTATIONS)(buffer, random));
}

function mutateStream({name, buffer}, random) {
  const mutateBytes = STREAM_MUTATIONS_BY_EXTENSION[path.extname(name)];
  return createFile(name, mutateBytes(buffer, random));
}

function mutatePackageContainer(file, random) {
  return mutateContainer(createPackageFile(createPackageParts(file)), random);
}

/** The manifest has the hash of the damaged original. */
function mutatePackageOriginal(file, random) {
  return createPackageFile(createPackageParts(mutateStream(file, random)));
}

function mutatePackageType(file, random) {
  return replaceJsonField(file, random, () => WRONG_TYPES);
}

function mutatePackageValue(file, random) {
  return replaceJsonField(
    file,
    random,
    value => EXTREME_VALUES_BY_TYPE[typeof value] ?? WRONG_TYPES,
  );
}

/** Each group gets a third of the inputs. */
const MUTATION_GROUPS = [
  [mutateContainer],
  [mutateStream],
  [
    mutatePackageContainer,
    mutatePackageOriginal,
    mutatePackageType,
    mutatePackageValue,
  ],
];

/** Returns a damaged sample or package, named after `seed` and its mutation. */
export function createMutatedFile(seed) {
  const random = createRandom(seed);
  const sample = random.pickItemByKind(
    Object.keys(SAMPLE_FILES).map(readSample),
    ({name}) => path.extname(name),
  );
  const mutateFile = random.pickItem(random.pickItem(MUTATION_GROUPS));
  const {name, buffer} = mutateFile(sample, random);
  return createFile(`${seed}-${mutateFile.name}${path.extname(name)}`, buffer);
}
