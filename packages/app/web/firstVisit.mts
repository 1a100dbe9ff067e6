import type { Plugin, Rolldown } from 'vite';

/**
 * A browser with nothing stored will show Sign-in, in its own language. A small script asks for those files while the
 * app is still on its way, where the link would otherwise stand idle for a second between the two.
 */
export function preloadFirstVisit(): Plugin {
  let script = '';
  return {
    name: 'preload-first-visit',
    apply: 'build',
    generateBundle(_options, bundle) {
      const chunks = Object.values(bundle).filter((file): file is Rolldown.OutputChunk => file.type === 'chunk');
      const signIn = chunks
        .filter(({ name }) => name === 'signIn')
        .flatMap((chunk) => [chunk.fileName, ...chunk.imports]);
      const texts = chunks
        .filter(({ moduleIds }) => moduleIds.some((id) => id.endsWith('/screens/opening.ts')))
        .map(({ name, fileName }) => [name, fileName]);
      const { base } = this.environment.config;
      const source = `if (localStorage.length === 0) {
  const texts = new Map(${JSON.stringify(texts)}).get(location.hash.slice(1) || navigator.language.split('-')[0]);
  for (const file of ${JSON.stringify(signIn)}.concat(texts ?? []))
    document.head.append(Object.assign(document.createElement('link'), { rel: 'modulepreload', href: '${base}' + file }));
}`;
      script = base + this.getFileName(this.emitFile({ type: 'asset', name: 'firstVisit.js', source }));
    },
    transformIndexHtml: () => [{ tag: 'script', attrs: { async: true, src: script }, injectTo: 'head' }],
  };
}
