/** A page keeps no copy of what it shares or picks. */
export const clearCachedCopies = (): void => undefined;
