export { CommodityChip, CommoditySheet } from './pickers/commodities';
export { CommodityField, DistrictField, MandiField, StateField } from './pickers/fields';
export { MandiChip, MandiSheet } from './pickers/mandis';
export { DistrictChip, DistrictSheet, StateChip, StateSheet } from './pickers/places';
export { useDistrictName, useFullName, usePlaceName } from './places';
export { CATALOGUE_KEY, useCommodities, useCommodity, useCommodityName, useMandi } from './queries';
