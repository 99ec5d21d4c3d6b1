import type { ActivityContent } from '@entretempo/domain';
import { runWrite, SERVER_TIME } from '../firestore/writes';

export function saveTemplate(
  id: string,
  psychologistId: string,
  { title, instructions, items }: ActivityContent,
): Promise<void> {
  return runWrite((transaction) =>
    transaction.set('templates', id, {
      title,
      instructions,
      items,
      psychologist_id: psychologistId,
      updated_at: SERVER_TIME,
    }),
  );
}

export function deleteTemplate(id: string): Promise<void> {
  return runWrite((transaction) => transaction.delete('templates', id));
}
