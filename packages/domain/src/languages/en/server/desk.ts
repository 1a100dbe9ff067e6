export const desk = {
  refusals: {
    price_implausible: '{{price}} is very far from the usual {{usual}}. Check the figure and its unit',
    mandi_not_yours: 'You can do this only for your own mandis',
    admin_not_limited: 'An admin cannot be limited to some mandis',
    held_unit_unlikely: 'That unit does not explain this price',
    import_ask_other_grades:
      'Some rows have another grade than the price stored for their day. Say whether they replace it or stand beside it',
    row_mandi_not_yours: 'This is not one of your mandis',
    row_too_many_quotes: 'Too many different quotes for one variety, mandi and day',
    row_quoted_by_kg: 'Converted, since this mandi quotes it by the kg',
    row_quoted_by_tonne: 'Converted, since this mandi quotes it by the tonne',
    row_quoted_by_piece: 'Left out, since this mandi quotes it by the piece or bunch',
    row_replaces_stored: 'Replaces {{stored}}',
    row_regrades_stored: 'This day has {{stored}} under another grade',
    row_typed_stored: 'Staff typed {{stored}} for this day',
  },
};
