// package.json leads the app's bundlers here in place of a language's server texts, so that no device carries them.
export {};
