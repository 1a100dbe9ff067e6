import globals from 'globals';

/** The browser's globals that React Native or Hermes also has. The type checker knows them all, and so cannot tell. */
const ALSO_ON_PHONES = `
  AbortController AbortSignal Blob Event EventTarget File FormData Headers Request Response TextEncoder URL
  URLSearchParams WebSocket XMLHttpRequest atob btoa cancelAnimationFrame clearInterval clearTimeout console fetch
  performance queueMicrotask requestAnimationFrame setInterval setTimeout window
`.split(/\s+/);

const MISSING_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'],
  URL: ['canParse', 'parse'],
};

const message = 'Phones do not have this. Use it only in a .web twin.';

export function phoneRuntimeRules(tests) {
  return {
    files: ['packages/{app,chart,domain}/src/**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.web.*', 'packages/app/src/platform/{browser,viewer/page}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...Object.keys(globals.browser)
          .filter((name) => !ALSO_ON_PHONES.includes(name))
          .map((name) => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        ...['throwIfAborted', 'toSorted'].map((property) => ({ property, message })),
        ...Object.entries(MISSING_MEMBERS).flatMap(([object, members]) =>
          members.map((property) => ({ object, property, message })),
        ),
      ],
    },
  };
}
