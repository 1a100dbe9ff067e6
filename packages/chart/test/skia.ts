// Stands where '@shopify/react-native-skia' does in tests: the same API from its headless build, drawn by CanvasKit.
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
await require('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
const headless = require('@shopify/react-native-skia/lib/commonjs/headless');

export const { Skia } = headless.getSkiaExports();
export const { BlendMode, ClipOp, PaintStyle, TileMode, VertexMode } = headless;
