import {
  AppError,
  CALLABLE_SCHEMAS,
  CALLABLE_TIMEOUT_SECONDS,
  FUNCTIONS_REGION,
  type CallableInput,
  type CallableName,
  type CallableResult,
  type Instant,
  type Role,
  type Stored,
  type User,
} from '@entretempo/domain';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest,
} from 'firebase-functions/https';
import { readDocument } from './documents';

export interface CallContext {
  request: CallableRequest;
  now: Instant;
}

export interface UserCallContext extends CallContext {
  user: Stored<User>;
}

type Handler<N extends CallableName, Context> = (
  input: CallableInput<N>,
  context: Context,
) => Promise<CallableResult<N>>;
type Callable = CallableFunction<unknown, Promise<unknown>>;

/** Defines a callable that validates its input. `handler` does its own authorisation. */
export function definePublicCallable<N extends CallableName>(
  name: N,
  handler: Handler<N, CallContext>,
): Callable {
  return onCall(
    { region: FUNCTIONS_REGION, timeoutSeconds: CALLABLE_TIMEOUT_SECONDS },
    async (request) => {
      try {
        const parsed = CALLABLE_SCHEMAS[name].safeParse(request.data);
        if (!parsed.success) throw new AppError('invalid_input');
        return await handler(parsed.data as CallableInput<N>, { request, now: Date.now() });
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        throw new HttpsError('failed-precondition', error.message, { code: error.code });
      }
    },
  );
}

/** Defines a callable for live users who have one of `roles`. */
export function defineCallable<N extends CallableName>(
  name: N,
  roles: Role[],
  handler: Handler<N, UserCallContext>,
): Callable {
  return definePublicCallable(name, async (input, context) => {
    const { userId, signedInAt } = requireSignIn(context.request);
    const user = await readDocument('users', userId);
    if (!user || user.deleted_at !== null || isSignInRevoked(user, signedInAt))
      throw new AppError('session_expired');
    if (!roles.includes(user.role)) throw new AppError('not_allowed');
    return handler(input, { ...context, user });
  });
}

/** Rejects anonymous callers and the temporary session of a password reset. */
export function requireSignIn({ auth }: CallableRequest): { userId: string; signedInAt: Instant } {
  if (auth?.token.firebase.sign_in_provider !== 'password') throw new AppError('session_expired');
  return { userId: auth.uid, signedInAt: auth.token.auth_time * 1000 };
}

/** An ID token outlives a reset by up to an hour. `signedInAt` has a resolution of one second. */
export function isSignInRevoked(user: User, signedInAt: Instant): boolean {
  return signedInAt + 1000 <= (user.password_reset_at ?? 0);
}
