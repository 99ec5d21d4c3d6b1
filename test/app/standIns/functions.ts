import { CALLABLE_SCHEMAS } from '@entretempo/domain';

/** Rejects input that the server's schema refuses, and changes no document. */
export const callFunction = jest.fn(async (name, input) => {
  CALLABLE_SCHEMAS[name].parse(input);
});
