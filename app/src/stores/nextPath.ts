import { create } from 'zustand';

/** The path at which the next navigator opens, after sign-in or sign-out. Null means the launch URL. */
export const useNextPathStore = create<{ nextPath: string | null }>(() => ({ nextPath: null }));

export function setNextPath(nextPath: string | null): void {
  useNextPathStore.setState({ nextPath });
}
