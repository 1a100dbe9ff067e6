export { CommodityChip, CommoditySheet } from './pickers/commodities';
export { CommodityField, DistrictField, MandiField, StateField } from './pickers/fields';
export { MandiChip, MandiSheet } from './pickers/mandis';
export { DistrictChip, StateChip, StateSheet } from './pickers/places';
export { useDistrictName, useFullName, usePlaceName } from './places';
export { useCommodities, useCommodity, useCommodityName } from '#queries/catalogue';
