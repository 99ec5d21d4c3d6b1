import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { writeEntry } from '../../app/src/services/sync/entryWriters';
import { scheduleArbitrary, verifySchedule } from '../support/outboxSchedules';

/** Runs the real entry writers against documents in memory, one transaction at a time. */
function createMemoryServer(daysPerStep) {
  const documents = new Map();
  const invalidWrites = [];
  let linkNumber = 1;
  let lastTransaction = Promise.resolve();
  const getLinkId = () => (linkNumber % 3 === 0 ? null : `link-${linkNumber}`);

  const transaction = {
    read: async (collection, id) => documents.get(`${collection}/${id}`) ?? null,
    set: (collection, id, document) => {
      const previous = documents.get(`${collection}/${id}`);
      const isRepeatedOrOlder = previous && !(document.updated_at > previous.updated_at);
      if (isRepeatedOrOlder || ![null, getLinkId()].includes(document.link_id))
        invalidWrites.push(document);
      documents.set(`${collection}/${id}`, document);
    },
  };

  return {
    patientId: 'patient',
    startTime: Date.parse('2027-01-04T23:50-03:00'),
    dayCount: Infinity,
    daysPerStep,
    invalidWrites,
    getLinkId,
    read: transaction.read,
    changeLink: () => (lastTransaction = lastTransaction.then(() => (linkNumber += 1))),
    send: (entry, now) =>
      (lastTransaction = lastTransaction.then(() =>
        writeEntry(entry, { transaction, activeLinkId: getLinkId(), serverTime: now, now }),
      )),
  };
}

test('1,000 random schedules lose, double and overwrite nothing', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(
      scheduleArbitrary,
      fc.constantFrom(1, 4, 31),
      async (schedule, daysPerStep) => {
        const server = createMemoryServer(daysPerStep);
        for (const outcome of await verifySchedule(schedule, server)) outcomes.add(outcome);
        expect(server.invalidWrites).toEqual([]);
      },
    ),
    { numRuns: 1000 },
  );
  // Confirms that the schedules reached each kind of refusal.
  expect([...outcomes].sort()).toEqual(['check_in_locked', 'superseded', 'synced', 'too_late']);
});
