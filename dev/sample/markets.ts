import { orNotFound } from '@tarazu/domain/messages';

/** Real mandis, each with its state, district and Hindi name. All prices below are invented. */
export const MANDIS = {
  Indore: ['Madhya Pradesh', 'Indore', 'इंदौर'],
  Mhow: ['Madhya Pradesh', 'Indore', 'महू'],
  Sanwer: ['Madhya Pradesh', 'Indore', 'सांवेर'],
  Dewas: ['Madhya Pradesh', 'Dewas', 'देवास'],
  Khategaon: ['Madhya Pradesh', 'Dewas', 'खातेगांव'],
  Ujjain: ['Madhya Pradesh', 'Ujjain', 'उज्जैन'],
  Neemuch: ['Madhya Pradesh', 'Neemuch', 'नीमच'],
  Khargone: ['Madhya Pradesh', 'Khargone', 'खरगोन'],
  Latur: ['Maharashtra', 'Latur', 'लातूर'],
  Akola: ['Maharashtra', 'Akola', 'अकोला'],
  Pune: ['Maharashtra', 'Pune', 'पुणे'],
  Lasalgaon: ['Maharashtra', 'Nashik', 'लासलगांव'],
  Sangli: ['Maharashtra', 'Sangli', 'सांगली'],
  Kota: ['Rajasthan', 'Kota', 'कोटा'],
  Bharatpur: ['Rajasthan', 'Bharatpur', 'भरतपुर'],
  Bikaner: ['Rajasthan', 'Bikaner', 'बीकानेर'],
  Jodhpur: ['Rajasthan', 'Jodhpur', 'जोधपुर'],
  Rajkot: ['Gujarat', 'Rajkot', 'राजकोट'],
  Unjha: ['Gujarat', 'Mehsana', 'ऊंझा'],
  Kalaburagi: ['Karnataka', 'Kalaburagi', 'कलबुर्गी'],
  Agra: ['Uttar Pradesh', 'Agra', 'आगरा'],
  Karnal: ['Haryana', 'Karnal', 'करनाल'],
  Khanna: ['Punjab', 'Ludhiana', 'खन्ना'],
  Nizamabad: ['Telangana', 'Nizamabad', 'निज़ामाबाद'],
} as const;

export interface Crop {
  /** Rupees a quintal. */
  usualPrice: number;
  /** How far the price swings over a year, as a share of itself. */
  swing: number;
  harvestMonth: number;
  varieties: Record<string, { premium?: number; mandis: (keyof typeof MANDIS)[] }>;
  supportPrice?: number;
}

export const CROPS: Record<string, Crop> = {
  Soybean: {
    usualPrice: 4600,
    swing: 0.06,
    harvestMonth: 10,
    supportPrice: 4900,
    varieties: {
      Yellow: {
        mandis: ['Indore', 'Mhow', 'Sanwer', 'Dewas', 'Khategaon', 'Ujjain', 'Neemuch', 'Latur', 'Akola', 'Kota'],
      },
    },
  },
  Wheat: {
    usualPrice: 2500,
    swing: 0.06,
    harvestMonth: 4,
    supportPrice: 2450,
    varieties: {
      Lokwan: { mandis: ['Indore', 'Mhow', 'Dewas', 'Ujjain', 'Pune', 'Rajkot'] },
      Sharbati: { premium: 1.35, mandis: ['Indore'] },
      Dara: { premium: 0.97, mandis: ['Agra', 'Khanna', 'Kota'] },
    },
  },
  Chana: {
    usualPrice: 5800,
    swing: 0.08,
    harvestMonth: 3,
    supportPrice: 5700,
    varieties: { Desi: { mandis: ['Indore', 'Dewas', 'Ujjain', 'Latur', 'Akola', 'Bikaner', 'Kalaburagi'] } },
  },
  Mustard: {
    usualPrice: 5600,
    swing: 0.05,
    harvestMonth: 3,
    supportPrice: 5900,
    varieties: { '': { mandis: ['Indore', 'Neemuch', 'Bharatpur', 'Kota', 'Agra'] } },
  },
  Tur: {
    usualPrice: 7600,
    swing: 0.09,
    harvestMonth: 1,
    supportPrice: 7500,
    varieties: { Red: { mandis: ['Latur', 'Akola', 'Kalaburagi'] } },
  },
  Maize: {
    usualPrice: 2150,
    swing: 0.07,
    harvestMonth: 10,
    varieties: { Yellow: { mandis: ['Indore', 'Khargone', 'Sangli', 'Nizamabad'] } },
  },
  Paddy: { usualPrice: 2350, swing: 0.04, harvestMonth: 11, varieties: { Common: { mandis: ['Karnal', 'Khanna'] } } },
  Cotton: {
    usualPrice: 7300,
    swing: 0.05,
    harvestMonth: 11,
    varieties: { '': { mandis: ['Rajkot', 'Akola', 'Khargone'] } },
  },
  Onion: {
    usualPrice: 2000,
    swing: 0.35,
    harvestMonth: 4,
    varieties: { Red: { mandis: ['Lasalgaon', 'Pune', 'Indore', 'Ujjain'] } },
  },
  Potato: { usualPrice: 1300, swing: 0.25, harvestMonth: 2, varieties: { '': { mandis: ['Agra', 'Indore', 'Pune'] } } },
  Cumin: { usualPrice: 22_000, swing: 0.12, harvestMonth: 3, varieties: { '': { mandis: ['Unjha', 'Jodhpur'] } } },
  Turmeric: {
    usualPrice: 13_000,
    swing: 0.1,
    harvestMonth: 3,
    varieties: { Finger: { mandis: ['Nizamabad', 'Sangli'] } },
  },
  'Guar Seed': {
    usualPrice: 5000,
    swing: 0.06,
    harvestMonth: 11,
    varieties: { '': { mandis: ['Bikaner', 'Jodhpur'] } },
  },
};

/** Stands in for a level that real price files do not reach. */
export function usualPriceOf(crop: string): number {
  return orNotFound(CROPS[crop]).usualPrice;
}
