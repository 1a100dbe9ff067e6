export const prices = {
  refusals: {
    modal_out_of_range: 'Modal must be between min and max',
  },
};
