// What the app, the public pages and the rate cards are all drawn with.
export * from './cropPictures';
export * from './groupColors';
export * from './logo';
export * from './tokens';
