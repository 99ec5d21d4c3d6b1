import { FUNCTIONS_REGION, type CollectionName } from '@entretempo/domain';
import type { DocumentOptions } from 'firebase-functions/firestore';

/** Events arrive at least once and out of order, so a handler reads the current documents again. */
export function createTriggerOptions(
  collection: CollectionName,
): DocumentOptions<`${CollectionName}/{id}`> {
  return { document: `${collection}/{id}`, region: FUNCTIONS_REGION, retry: true };
}
