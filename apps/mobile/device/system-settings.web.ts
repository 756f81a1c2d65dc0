/** A page cannot open the browser's settings. */
export const openSystemPage = async (): Promise<boolean> => false;
