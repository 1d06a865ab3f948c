import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { en } from './locales/en/resources';
import { es } from './locales/es/resources';
import { pt } from './locales/pt/resources';

type Catalogue = Record<string, string>;

function flattenResources(resources: object, prefix = ''): Catalogue {
  return Object.assign(
    {},
    ...Object.entries(resources).map(([key, value]) =>
      typeof value === 'string' ? { [prefix + key]: value } : flattenResources(value, `${prefix}${key}.`),
    ),
  );
}

function readServerCatalogue(language: string) {
  const directory = `server/src/i18n/locales/${language}`;
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return flattenResources(
    Object.fromEntries(
      fileNames.map((fileName) => [
        path.parse(fileName).name,
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
      ]),
    ),
  );
}

function readSource(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName) && !/\.(test|spec|fixtures)\./.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
}

function listPlaceholders(catalogue: Catalogue) {
  // A singular form may spell out its count.
  return Object.entries(catalogue).map(([key, text]) => [
    key,
    [...new Set(text.match(/(?<=\{\{)\w+/g))].filter((name) => name !== 'count' || !key.endsWith('_one')).sort(),
  ]);
}

/** A key is used when the source has it as a literal, or has a template literal such as `dogs.sex.${sex}` that fits it. */
function listUnusedKeys(catalogue: Catalogue, source: string) {
  const templates = source.match(/(?<=`)\w+\.[\w.]*\$\{[^`]+(?=`)/g) ?? [];
  const patterns = templates.map(
    (template) =>
      new RegExp(
        `^${template
          .split(/\$\{[^}]+\}/)
          .map((text) => text.replace(/[^\w]/g, '\\$&'))
          .join('[\\w.-]+')}$`,
      ),
  );
  const subtreeKeys = source.match(/[\w.]+(?=', \{ returnObjects)/g) ?? [];
  return Object.keys(catalogue).filter((key) => {
    if (subtreeKeys.some((subtreeKey) => key.startsWith(`${subtreeKey}.`))) return false;
    // The suffix of a plural or a context is not part of the key in the source.
    const baseKeys = [key.replace(/_[^._]+$/, ''), key.replace(/_[^.]+$/, '')];
    return ![key, ...baseKeys].some(
      (candidate) => source.includes(`'${candidate}'`) || patterns.some((pattern) => pattern.test(candidate)),
    );
  });
}

describe.each([
  { project: 'app', sourceDirectory: 'src', catalogues: [en, pt, es].map((resources) => flattenResources(resources)) },
  { project: 'server', sourceDirectory: 'server/src', catalogues: ['en', 'pt', 'es'].map(readServerCatalogue) },
])('$project translations', ({ sourceDirectory, catalogues: [english, portuguese, spanish] }) => {
  const translations = Object.entries({ Portuguese: portuguese, Spanish: spanish });

  it.each(translations)('%s has the same keys as English', (_language, catalogue) => {
    expect(Object.keys(catalogue).sort()).toEqual(Object.keys(english).sort());
  });

  it.each(translations)('%s has the same placeholders as English', (_language, catalogue) => {
    expect(Object.fromEntries(listPlaceholders(catalogue))).toEqual(Object.fromEntries(listPlaceholders(english)));
  });

  it('has no unused key', () => {
    expect(listUnusedKeys(english, readSource(sourceDirectory))).toEqual([]);
  });
});

it('has a message for exactly the problem codes of the API and the client', () => {
  const apiCodes = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components.schemas.ProblemCode.enum;
  const translatedCodes = new Set(Object.keys(en.problems).map((key) => key.replace(/_(one|other)$/, '')));

  expect([...translatedCodes].sort()).toEqual(
    [...apiCodes, 'NETWORK_ERROR', 'SESSION_CHANGED', 'UNEXPECTED_ERROR'].sort(),
  );
});
