export { CropTile } from './CropTile';
