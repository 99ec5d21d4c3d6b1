import {
  CALLABLE_TIMEOUT_SECONDS,
  type CallableInput,
  type CallableName,
  type CallableResult,
} from '@entretempo/domain';
import { httpsCallable } from 'firebase/functions';
import { getServices } from '../appServices';
import { withTimeout } from '../errors';
import type { FirebaseClient } from './createBackend';

export async function callFunction<N extends CallableName>(
  name: N,
  input: CallableInput<N>,
  client: FirebaseClient = getServices().backend.main,
): Promise<CallableResult<N>> {
  const request = httpsCallable<CallableInput<N>, CallableResult<N>>(client.functions, name, {
    timeout: CALLABLE_TIMEOUT_SECONDS * 1000,
  })(input);
  // Erasure is proportional to the history, so it is the only call that may take that long.
  return (await (name === 'eraseAccount' ? request : withTimeout(request))).data;
}
