/** In a browser, React's first render replaces whatever the page showed before it. */
export function hideLaunchScreen(): void {}
