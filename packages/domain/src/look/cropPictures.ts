import type { CommodityCategory } from '#catalogue';

import * as drawn from './cropDrawings';

type CropIcon =
  | 'apple'
  | 'banana'
  | 'bean'
  | 'carrot'
  | 'cherry'
  | 'citrus'
  | 'coffee'
  | 'droplet'
  | 'egg'
  | 'fish'
  | 'flower'
  | 'grape'
  | 'leaves'
  | 'milk'
  | 'nut'
  | 'sprout'
  | 'tree'
  | 'wheat';

/** By a word of the English name, so that a commodity which a file adds has a picture too. The first to fit is taken. */
const BY_WORD: [RegExp, string][] = [
  [/\b(meal|cake|bran$|feed|fodder|flour|maida|suji|korma|churi|sugar$|salt|gum)/, drawn.sack],
  [/\b(oil$|palmolein|vanaspati|molasses)/, 'droplet'],
  [/\b(dal|rice|poha|sago|masoor)\b/, drawn.bowl],
  [/\b(lea[fv]|spinach|amaranthus|mint|tobacco|cabbage|saag)/, 'leaves'],
  [/\b(wheat|barley|oats)/, 'wheat'],
  [/\bpaddy/, drawn.paddy],
  [/\b(maize|corn)/, drawn.maize],
  [/\b(bajra|jowar|ragi|millet)/, drawn.millet],
  [/\b(chana|gram)\b/, drawn.chickpeas],
  [/\b(soy|peas?\b|pods|beans|avare|guar|tamarind|tur\b)/, drawn.pod],
  [/\b(mustard|taramira)/, drawn.mustard],
  [/\bground ?nut/, drawn.groundnut],
  [/\bcotton/, drawn.cotton],
  [/\b(potato|yam|colocasia|ratalu|tapioca|sapota)/, drawn.potato],
  [/\b(onion|beetroot|turnip|knol)/, drawn.onion],
  [/\bgarlic/, drawn.garlic],
  [/\b(tomato|tinda|pomegranate)/, drawn.tomato],
  [/\b(chill|capsicum)/, drawn.chilli],
  [/\bbrinjal/, drawn.brinjal],
  [/\b(ginger|turmeric|ashwagandha)/, drawn.rhizome],
  [/\b(sugarcane|jaggery|khandsari|jute|bamboo)/, drawn.cane],
  [/\b(okra|drumstick)/, drawn.okra],
  [/\b(pumpkin|squash|ash gourd|round gourd)/, drawn.pumpkin],
  [/\b(bottle gourd|pear\b|chow)/, drawn.gourd],
  [/\b(gourd|cucumber|long melon|thondekai)/, drawn.cucumber],
  [/\b(cauliflower|broc)/, drawn.cauliflower],
  [/\b(mango|amchur|papaya)/, drawn.mango],
  [/\b(coconut|copra)/, drawn.coconut],
  [/melon/, drawn.melon],
  [/\b(carrot|radish)/, 'carrot'],
  [/\bbanana/, 'banana'],
  [/\b(grape|raisin)/, 'grape'],
  [/\b(lemon|lime|orange|kinnow)/, 'citrus'],
  [/\b(cherry|litchi|jamun|ber\b|amla|plum)/, 'cherry'],
  [/apple|fruit|\b(guava|peach|apricot|fig)/, 'apple'],
  [/flower|rose\b|\b(marigold|jasmine|saffron|mahua|chrysanth|lotus)/, 'flower'],
  [/nut|\b(cashew|almond|makhana)/, 'nut'],
  [/\b(tea|coffee|cocoa)\b/, 'coffee'],
  [/\b(milk|ghee)/, 'milk'],
  [/\bfish/, 'fish'],
  [/\begg/, 'egg'],
  [/wood/, 'tree'],
  [/seed|\b(cumin|fennel|ajwain|cardamom|isabgol)/, drawn.seeds],
];

const BY_CATEGORY: Record<CommodityCategory, string> = {
  grain: 'wheat',
  pulses: 'bean',
  vegoil_oilseed: drawn.seeds,
  spices: drawn.mortar,
  oil_meal: drawn.sack,
  other: 'sprout',
};

/** One of lucide's icons, as the caller draws them, or the path of one of ours. */
export function cropPicture<Icon>(
  icons: Record<CropIcon, Icon>,
  englishName: string,
  category: CommodityCategory,
): Icon | string {
  const name = englishName.toLowerCase();
  const picture = BY_WORD.find(([words]) => words.test(name))?.[1] ?? BY_CATEGORY[category];
  return icons[picture as CropIcon] ?? picture;
}
