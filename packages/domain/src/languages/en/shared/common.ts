export const app = { name: 'Tarazu' };

export const common = {
  refusals: {
    value_required: 'Fill this in',
    value_invalid: 'This value is not valid',
    value_too_short: 'This is too short',
    choice_invalid: 'Choose one of the options',
    text_too_long: 'Use at most {{limit}} characters',
    text_unstorable: 'This text has a character that cannot be saved',
    list_too_long: 'Give at most {{limit}}',
    number_unreadable: 'Enter a number',
    number_comma_misplaced: 'A comma is in the wrong place. For decimals use a point, as in 12.5',
    number_two_points: 'A number can have only one decimal point',
    number_not_whole: 'Enter a whole number',
    number_not_above: 'Must be more than {{limit}}',
    number_too_small: 'Must be at least {{limit}}',
    number_too_large: 'Must be at most {{limit}}',
    too_many_decimals: 'Use at most {{places}} decimal places',
    amount_too_large: 'This amount is too large',
    day_invalid: 'Choose a real date',
    unit_mismatch: 'Weights, litres and pieces cannot be mixed',
    not_allowed: 'You do not have permission to do this',
    not_found: 'This could not be found. It may have been removed',
  },
  deletedUser: 'Deleted user',
};

export const unitsShort = { quintal: 'qtl', kg: 'kg', tonne: 't', litre: 'L', piece: 'pc' };

export const perUnit = {
  quintal: 'per quintal',
  kg: 'per kg',
  tonne: 'per tonne',
  litre: 'per litre',
  piece: 'each',
};

export const categories = {
  pulses: 'Pulses',
  spices: 'Spices',
  grain: 'Grains',
  vegoil_oilseed: 'Oils and oilseeds',
  oil_meal: 'Oil meals',
  other: 'Other',
};
