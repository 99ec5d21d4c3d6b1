import { beforeEach, expect, test } from 'vitest';
import { callAs, getOutcome } from '../support/functionCalls';
import { buildMessageRecord, readDocument, seedCare, writeRecords } from '../support/scenario';

let care;
let messages;
beforeEach(async () => {
  care = await seedCare();
  messages = ['psychologist', 'patient', 'patient', 'patient'].map((sender, index) =>
    buildMessageRecord(care, sender, `Message ${index}`, { created_at: index }),
  );
  await writeRecords(messages);
});

test('only received messages up to the last seen one are stamped', async () => {
  await callAs(care.psychologist, 'markMessagesRead', { lastSeenMessageId: messages[2].id });
  const stored = await Promise.all(messages.map(({ id }) => readDocument('messages', id)));
  expect(stored.map((message) => message.read_at !== null)).toEqual([false, true, true, false]);
});

test('the summary counts what is still unread', async () => {
  await callAs(care.psychologist, 'markMessagesRead', { lastSeenMessageId: messages[1].id });
  expect(await readDocument('summaries', care.linkId)).toMatchObject({
    unread_count: 2,
    last_message: { body: 'Message 3' },
  });
});

test('the sender cannot mark their own message read', async () => {
  expect(
    await getOutcome(
      callAs(care.patient, 'markMessagesRead', { lastSeenMessageId: messages[1].id }),
    ),
  ).toBe('not_allowed');
});
