export const content = {
  refusals: {
    forecast_range_reversed: 'High must be at least as much as low',
  },
};
