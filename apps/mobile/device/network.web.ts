export function watchNetwork(_healthUrl: string, onChange: (online: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  const listening = new AbortController();
  for (const event of ['online', 'offline']) window.addEventListener(event, report, { signal: listening.signal });
  report();
  return () => listening.abort();
}
