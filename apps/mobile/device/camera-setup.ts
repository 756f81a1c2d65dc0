// A phone's camera needs no preparing; a browser's does.
export {};
