import type { EditableProfile } from '@entretempo/domain';
import { runWrite } from '../firestore/writes';

export function updateProfile(userId: string, changes: Partial<EditableProfile>): Promise<void> {
  return runWrite((transaction) => transaction.update('users', userId, changes));
}
