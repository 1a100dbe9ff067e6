/** The mark: a trader's hand scales, with grain in one pan and a weight in the other. `yarn icons` draws every icon from it. */
export const LOGO = {
  /** The paths fit a square of this side. */
  side: 100,
  cornerRadius: 22,
  ground: '#1f7a3f',
  ink: '#ffffff',
  lines: [
    { width: 3.2, path: 'M50 27a4.5 4.5 0 1 0 0-9a4.5 4.5 0 1 0 0 9v8' },
    { width: 4.2, path: 'M28 37q22-5 44 0' },
    { width: 1.7, path: 'M16 67l13-29l13 29M58 67l13-29l13 29' },
  ],
  solids: [
    { colour: '#fbc43d', path: 'M20.5 64.5q4.5-9 8.5-9t8.5 9z' },
    { colour: '#ffffff', path: 'M65.5 64.5l1.5-7h2.5v-2.5h3v2.5h2.5l1.5 7z' },
    { colour: '#ffffff', path: 'M46.8 35h6.4l-3.2 15z' },
    { colour: '#ffffff', path: 'M13.5 66.5h31a15.5 11 0 0 1-31 0zM55.5 66.5h31a15.5 11 0 0 1-31 0z' },
  ],
};
