import type { CallableInput, CallableName, CallableResult } from '@entretempo/domain';
import { httpsCallable } from 'firebase/functions';
import { getServices } from '../appServices';
import { withTimeout } from '../errors';
import type { FirebaseClient } from './createBackend';

export async function callFunction<N extends CallableName>(
  name: N,
  input: CallableInput<N>,
  client: FirebaseClient = getServices().backend.main,
): Promise<CallableResult<N>> {
  const request = httpsCallable<CallableInput<N>, CallableResult<N>>(client.functions, name)(input);
  // Erasure is proportional to the history, so it keeps the SDK's timeout of 70 seconds.
  return (await (name === 'eraseAccount' ? request : withTimeout(request))).data;
}
