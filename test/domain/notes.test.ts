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
const PHONE_CONFLICT = { version_id: 'v2', body: 'from the phone' };
const original = applyNoteVersion(null, 'v1', buildVersion('original', []));
const edited = applyNoteVersion(original, 'v2', buildVersion('from the phone', ['v1']));
const conflicted = applyNoteVersion(edited, 'v3', buildVersion('from the laptop', ['v1']));

test('an edit of the current version is no conflict', () => {
  expect(edited).toMatchObject({
    body: 'from the phone',
    is_edited: true,
    conflict: null,
  });
});

test('an edit of an outdated version keeps the text it replaced', () => {
  expect(conflicted).toMatchObject({ body: 'from the laptop', conflict: PHONE_CONFLICT });
});

test('a conflict remains through an edit that did not see it', () => {
  expect(applyNoteVersion(conflicted, 'v4', buildVersion('again', ['v3'])).conflict).toEqual(
    PHONE_CONFLICT,
  );
});

test('an edit that saw both texts resolves the conflict', () => {
  expect(
    applyNoteVersion(conflicted, 'v4', buildVersion('merged', ['v3', 'v2'])).conflict,
  ).toBeNull();
});

test('deleting an outdated version does not hide a newer edit', () => {
  expect(applyNoteVersion(edited, 'v3', buildVersion('original', ['v1'], true))).toMatchObject({
    is_deleted: false,
    conflict: PHONE_CONFLICT,
  });
});

test('a conflict remains through deletion and restoration', () => {
  const deleted = applyNoteVersion(
    conflicted,
    'v4',
    buildVersion('from the laptop', ['v3', 'v2'], true),
  );
  const restored = applyNoteVersion(deleted, 'v5', buildVersion('from the laptop', ['v4', 'v2']));
  expect([deleted, restored]).toMatchObject([
    { is_deleted: true, conflict: PHONE_CONFLICT },
    { is_deleted: false, conflict: PHONE_CONFLICT },
  ]);
});
