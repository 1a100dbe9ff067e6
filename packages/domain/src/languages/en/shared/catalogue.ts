export const catalogue = {
  refusals: {
    name_not_in_hindi: 'Write it in Hindi letters',
    district_not_in_state: 'Choose a district of this state',
    name_without_letters: 'A name needs a letter or a digit',
  },
};
