const { readFileSync } = require('node:fs');
const path = require('node:path');

const fonts = path.dirname(require.resolve('@expo-google-fonts/noto-sans-devanagari/package.json'));

// Under Jest, Skia cannot look an asset up, but it takes the bytes as well.
module.exports = Uint8Array.from(readFileSync(path.join(fonts, '500Medium/NotoSansDevanagari_500Medium.ttf')));
