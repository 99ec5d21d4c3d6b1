import { globSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { getRequiredIndex, listQuerySpecs } from '../support/requiredIndexes';

// The emulator ignores indexes, so the query shapes are checked against the index file instead.
const specs = listQuerySpecs();

test.each(specs.filter(getRequiredIndex))('$name has its composite index', (spec) => {
  expect(indexes).toContainEqual(getRequiredIndex(spec));
});

test('every composite index serves a query', () => {
  expect(specs.map(getRequiredIndex)).toEqual(expect.arrayContaining(indexes));
});

test('every range filter is on the first sort field', () => {
  const invalidSpecs = specs.filter(({ where, orderBy }) =>
    where.some(([field, operator]) => /[<>]/.test(operator) && field !== orderBy?.[0][0]),
  );
  expect(invalidSpecs).toEqual([]);
});

test('no query filters by a field that is exempt from indexing', () => {
  const isExempt = (collection, field) =>
    fieldOverrides.some(
      (override) => override.collectionGroup === collection && override.fieldPath === field,
    );
  expect(
    specs.filter(({ collection, where }) => where.some(([field]) => isExempt(collection, field))),
  ).toEqual([]);
});

test('no query is written outside the domain package', () => {
  const sourceFiles = globSync(`${import.meta.dirname}/../../{app,functions}/src/**/*.{ts,tsx}`);
  expect(sourceFiles.length).toBeGreaterThan(0);
  expect(
    sourceFiles.filter((file) => /\b(where|orderBy): /.test(readFileSync(file, 'utf8'))),
  ).toEqual([]);
});
