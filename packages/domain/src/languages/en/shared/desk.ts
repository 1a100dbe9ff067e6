export const desk = {
  refusals: {
    closed_all_week: 'Leave at least one day open',
    holiday_span_invalid: 'The last day must be within {{limit}} days from the first',
  },
};
