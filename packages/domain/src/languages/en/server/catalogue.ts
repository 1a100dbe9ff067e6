export const catalogue = {
  refusals: {
    commodity_unknown: 'Choose a commodity from the list',
    commodity_inactive: 'This commodity is no longer in use',
    commodity_name_taken: '“{{name}}” is already a name of the commodity {{owner}}',
    commodity_unit_locked: 'The unit cannot change once prices or trades use this commodity',
    mandi_unknown: 'Choose a mandi from the list',
    mandi_inactive: 'This mandi is no longer in use',
    mandi_name_taken: '“{{name}}” is already a name of the mandi {{owner}} in this district',
    catalogue_changed: 'Someone has just added one of these names. Try again',
    no_unknown_names: 'No unknown name of this file is waiting',
    merge_into_itself: 'Choose a different one to merge into',
  },
};
