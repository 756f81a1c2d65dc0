/** A browser's dates follow a new zone by themselves. */
export const restartIfZoneChanged = async (): Promise<void> => undefined;
