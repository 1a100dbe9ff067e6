export { CommodityChip, CommodityField, CommoditySheet } from './pickers/commodities';
export { MandiChip, MandiField, MandiSheet } from './pickers/mandis';
export { DistrictChip, DistrictField, DistrictSheet, StateChip, StateField, StateSheet } from './pickers/places';
export { useDistrictName, useFullName, usePlaceName } from './places';
export { CATALOGUE_KEY, useCommodities, useCommodity, useCommodityName, useMandi } from './queries';
