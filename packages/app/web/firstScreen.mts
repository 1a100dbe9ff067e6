import type { Plugin, Rolldown } from 'vite';

/**
 * A small script asks for the first screen's files while the app is still on its way, where the link would otherwise
 * stand idle for a second between the two.
 */
export function preloadFirstScreen(): Plugin {
  let script = '';
  return {
    name: 'preload-first-screen',
    apply: 'build',
    generateBundle(_options, bundle) {
      const chunks = Object.values(bundle).filter((file): file is Rolldown.OutputChunk => file.type === 'chunk');
      const filesOf = (screen: string): string =>
        JSON.stringify(
          chunks.filter(({ name }) => name === screen).flatMap((chunk) => [chunk.fileName, ...chunk.imports]),
        );
      const texts = chunks
        .filter(({ moduleIds }) => moduleIds.some((id) => id.endsWith('/screens/opening.ts')))
        .map(({ name, fileName }) => [name, fileName]);
      const { base } = this.environment.config;
      const source = `{
  const files = 'sessionToken' in localStorage ? ${filesOf('home')} : ${filesOf('signIn')};
  const chosen = JSON.parse(localStorage['device/language'] ?? '{}').value;
  const language = chosen ?? (location.hash.slice(1) || navigator.language.split('-')[0]);
  for (const file of files.concat(new Map(${JSON.stringify(texts)}).get(language) ?? []))
    document.head.append(Object.assign(document.createElement('link'), { rel: 'modulepreload', href: '${base}' + file }));
}`;
      script = base + this.getFileName(this.emitFile({ type: 'asset', name: 'firstScreen.js', source }));
    },
    transformIndexHtml: () => [{ tag: 'script', attrs: { async: true, src: script }, injectTo: 'head' }],
  };
}
