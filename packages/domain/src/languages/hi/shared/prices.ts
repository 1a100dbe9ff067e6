import type { SharedTexts } from '#languages/locale';

export const prices: SharedTexts['prices'] = {
  refusals: {
    modal_out_of_range: 'मॉडल भाव न्यूनतम और अधिकतम के बीच होना चाहिए',
  },
};
