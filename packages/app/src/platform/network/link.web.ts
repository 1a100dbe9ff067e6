const EVENTS = ['online', 'offline'];

export function watchLink(listener: (isUp: boolean) => void): () => void {
  const tell = ({ type }: Event): void => listener(type === 'online');
  for (const name of EVENTS) window.addEventListener(name, tell);
  listener(navigator.onLine);
  return () => EVENTS.forEach((name) => window.removeEventListener(name, tell));
}
