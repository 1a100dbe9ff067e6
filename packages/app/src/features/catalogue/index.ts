export { CommodityChip, CommoditySheet, MAIN_CROPS } from './pickers/commodities';
export { CommodityField, DistrictField, MandiField, StateField } from './pickers/fields';
export { MandiChip, MandiSheet } from './pickers/mandis';
export { DistrictChip, StateChip, StateSheet } from './pickers/places';
export { useDistance, useDistrictName, useFullName, usePlaceName, useWhereabouts } from './places';
export { useCommodities, useCommodity, useCommodityName } from '#queries/catalogue';
