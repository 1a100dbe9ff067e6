// The crops that lucide lacks, as stroked paths on its grid of 24.

const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const dot = (x: number, y: number): string => `M${x} ${y}h.01`;
const grain = (x: number, y: number): string => `M${x} ${y}c-1.9 1.4-1.9 3.4 0 5 1.9-1.6 1.9-3.6 0-5z`;
const seed = (x: number, y: number): string => `M${x} ${y}c-3.6 2.6-3.6 6.4 0 9 3.6-2.6 3.6-6.4 0-9z`;
const chickpea = (x: number, y: number): string => `M${x} ${y}c0 2 2 2.6 2 5a4 4 0 0 1-8 0c0-3 3-4.4 6-5z`;

export const bowl = `M3 13h18a9 8 0 0 1-18 0zM5 13c1-4 4-8 7-8s6 4 7 8${dot(12, 8)}${dot(10, 10.5)}${dot(14, 10.5)}`;
export const brinjal =
  'M13 7c-1 2-3 3-6 4a5.3 5.3 0 0 0 2 10.3c6 0 10-5 10.5-11M12 6c3-3 9-1 8.5 5L17 9l-1-2zM18.5 5.5 21 3';
export const cane = 'M9 22V8h4v14M9 12.5h4M9 17h4M11 8C10 4 7 3 4 4M11 8c1-4 5-6 9-5M13 12.5c2-3 5-3 7-2';
export const cauliflower = `M5.5 12a3 3 0 0 1 2-5.5 4.7 4.7 0 0 1 9 0 3 3 0 0 1 2 5.5M3 12c5 0 9 3 9 9-6 0-9-3-9-9zM21 12c-5 0-9 3-9 9 6 0 9-3 9-9z${dot(10, 9)}${dot(14, 9)}${dot(12, 12)}`;
export const chickpeas = chickpea(14, 2) + chickpea(8.5, 12.5) + chickpea(19.5, 12.5);
export const chilli = 'M15 8c-1 6-5 10-12 11 4 3 17 3 18-10M14.5 7.5c1-3 6-3 7 1-2 1-5 .5-7-1zM18 5.5c0-2-.5-3-2-3.5';
export const coconut = ring(12, 12, 9) + ring(9.5, 9, 0.5) + ring(14.5, 9, 0.5) + ring(12, 13, 0.5);
export const cotton =
  'M8 7a4 4 0 0 1 8 0 4.2 4.2 0 0 1 2.5 7.5M8 7a4.2 4.2 0 0 0-2.5 7.5M4 15c3-1 5-1 6 0l2-3 2 3c1-1 3-1 6 0-2 3-5 4-8 4s-6-1-8-4zM12 19v3';
export const cucumber = `M14.5 5a3.2 3.2 0 0 1 6 2C19 14 14 19 7 20.5a3.2 3.2 0 0 1-2-6c5-1.5 8-4.5 9.5-9.5z${dot(17, 8)}${dot(13.5, 13.5)}${dot(8, 17)}`;
export const garlic =
  'M10.5 2h3v3c0 4 7.5 5 7.5 11 0 3-2.5 5-5.5 4.5a6 6 0 0 1-7 0C5.5 21 3 19 3 16c0-6 7.5-7 7.5-11zM8.5 20.5c-1.5-3-1-6 1.5-9M15.5 20.5c1.5-3 1-6-1.5-9';
export const gourd = 'M13 2l-1 2a2.5 2.5 0 0 0-2.5 2.5c0 4-3 5-3 10a5.5 5.5 0 0 0 11 0c0-5-3-6-3-10A2.5 2.5 0 0 0 12 4';
export const groundnut = `M16 3a5 5 0 0 1 1.5 9.8c-2.5.8-3.9 2.2-4.7 4.7A5 5 0 1 1 6.5 11.2c2.5-.8 3.9-2.2 4.7-4.7A5 5 0 0 1 16 3z${dot(15, 7)}${dot(17, 9)}${dot(12, 12)}${dot(7, 15)}${dot(9, 17)}`;
export const maize =
  'M8.5 13V9c0-4 1.3-7 3.5-7s3.5 3 3.5 7v4M12 2v15M9 6h6M8.5 10h7M12 22c-5 0-7-5-8-11 4 1 8 5 8 11zM12 22c5 0 7-5 8-11-4 1-8 5-8 11z';
export const mango = 'M13 6c4 0 7 3 7 7 0 6-7 9-13 8-2-.5-2-2.5-.5-4C9 14 6 6 13 6zM13 6l1-3M13 4c-2-2-6-2-8 0';
export const melon = `M2 8h20a10 11 0 0 1-20 0zM5.5 8a6.5 7.5 0 0 0 13 0${dot(10, 11)}${dot(14, 11)}`;
export const millet = `M12 2a3 3 0 0 1 3 3v7a3 3 0 0 1-6 0V5a3 3 0 0 1 3-3zM12 15v7c-1-3-4-5-7-5M12 22c1-3 4-5 7-5${dot(12, 5.5)}${dot(12, 8.5)}${dot(12, 11.5)}`;
export const mortar = 'M3 11h18c0 4-2 7-5 8v2H8v-2c-3-1-5-4-5-8zM12 11l6-8 3 2-4.5 6';
export const mustard = `${ring(12, 4.2, 2.2)}${ring(12, 10.8, 2.2)}${ring(8.7, 7.5, 2.2)}${ring(15.3, 7.5, 2.2)}M12 13v9M12 20l6-5M12 18l-6-4`;
export const okra = 'M14 5l5 5C15 15 9 19 3 21 5 15 9 9 14 5zM16.5 7.5 21 3M14 10l-6 6';
export const onion =
  'M10 2l2 4 2-4M12 6c2 3 8 4 8 8.5 0 3.5-4 5.5-8 5.5s-8-2-8-5.5C4 10 10 9 12 6c-4 6-4 10 0 14 4-4 4-8 0-14M10 22l2-2 2 2';
export const paddy = `M5 22V12C5 6 8 2.5 12.5 2.5c3.5 0 6 2.5 7 6M5 21c0-3 2-6 5-7${grain(10, 5.5)}${grain(15, 5.5)}${grain(19.5, 8.5)}${grain(15, 13)}${grain(19.5, 16)}`;
export const pod = `M21 3C10 3 3 10 3 21c11 0 18-7 18-18z${ring(8.3, 15.7, 1.4)}${ring(12, 12, 1.4)}${ring(15.7, 8.3, 1.4)}`;
export const potato = `M15 4c4 0 6 3 6 6 0 6-6 10-12 10-4 0-6-2-6-5 0-6 7-11 12-11z${dot(15, 8)}${dot(16, 13)}${dot(10, 11)}${dot(8, 16)}`;
export const pumpkin = 'M12 7c-5-3-10 1-10 7s5 8 10 6c5 2 10 0 10-6S17 4 12 7c-4 3-4 10 0 13 4-3 4-10 0-13V5l2-2';
export const rhizome =
  'M5 15a3 3 0 0 0 3 5l5-3 5 1a2.5 2.5 0 0 0 1-5l-3-1 3-4a2.5 2.5 0 0 0-4-3l-3 4-2-4a2.3 2.3 0 0 0-4 2l2 6zM11 13.5l2 3.5';
export const sack = 'M9 7 7 3h10l-2 4M9 7h6c3 3 5 6 5 10 0 3-2 4-4 4H8c-2 0-4-1-4-4 0-4 2-7 5-10zM9 15h6';
export const seeds = seed(12, 2) + seed(6.5, 12.5) + seed(17.5, 12.5);
export const tomato =
  'M7.5 6.5C4.5 8 3 10.5 3 13c0 5 4 8 9 8s9-3 9-8c0-2.5-1.5-5-4.5-6.5M12 2v4L7 5l2 3-1 3 4-1.5 4 1.5-1-3 2-3-5 1';
