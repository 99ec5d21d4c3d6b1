import { applyNoteVersion } from '@entretempo/domain';
import { expect, test } from 'vitest';

const buildVersion = (body, parentIds, isDeleted = false) => ({
  kind: 'session',
  date: '2027-01-07',
  review: null,
  body,
  parent_ids: parentIds,
  is_deleted: isDeleted,
  written_at: 1,
});
const original = applyNoteVersion(null, 'v1', buildVersion('original', []));
const edited = applyNoteVersion(original, 'v2', buildVersion('from the phone', ['v1']));
const conflicted = applyNoteVersion(edited, 'v3', buildVersion('from the laptop', ['v1']));

test('an edit of the current version is no conflict', () => {
  expect(edited).toMatchObject({
    body: 'from the phone',
    is_edited: true,
    conflict_version_id: null,
  });
});

test('an edit of an outdated version points at the text it replaced', () => {
  expect(conflicted).toMatchObject({ body: 'from the laptop', conflict_version_id: 'v2' });
});

test('a conflict remains through an edit that did not see it', () => {
  expect(
    applyNoteVersion(conflicted, 'v4', buildVersion('again', ['v3'])).conflict_version_id,
  ).toBe('v2');
});

test('an edit that saw both texts resolves the conflict', () => {
  expect(
    applyNoteVersion(conflicted, 'v4', buildVersion('merged', ['v3', 'v2'])).conflict_version_id,
  ).toBeNull();
});

test('deleting an outdated version does not hide a newer edit', () => {
  expect(applyNoteVersion(edited, 'v3', buildVersion('original', ['v1'], true))).toMatchObject({
    is_deleted: false,
    conflict_version_id: 'v2',
  });
});
