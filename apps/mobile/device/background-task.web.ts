// A closed page runs nothing.
export const defineBackgroundTask = (): void => undefined;
export const registerBackgroundTask = async (): Promise<void> => undefined;
