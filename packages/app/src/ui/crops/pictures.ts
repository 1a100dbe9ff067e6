import type { CommodityCategory } from '@tarazu/domain/catalogue';

import apple from 'lucide-react-native/icons/apple';
import banana from 'lucide-react-native/icons/banana';
import bean from 'lucide-react-native/icons/bean';
import carrot from 'lucide-react-native/icons/carrot';
import cherry from 'lucide-react-native/icons/cherry';
import citrus from 'lucide-react-native/icons/citrus';
import coffee from 'lucide-react-native/icons/coffee';
import droplet from 'lucide-react-native/icons/droplet';
import egg from 'lucide-react-native/icons/egg';
import fish from 'lucide-react-native/icons/fish';
import flower from 'lucide-react-native/icons/flower';
import grape from 'lucide-react-native/icons/grape';
import leaves from 'lucide-react-native/icons/leafy-green';
import milk from 'lucide-react-native/icons/milk';
import nut from 'lucide-react-native/icons/nut';
import sprout from 'lucide-react-native/icons/sprout';
import tree from 'lucide-react-native/icons/tree-deciduous';
import wheat from 'lucide-react-native/icons/wheat';

import * as drawn from './drawings';

/** One of lucide's icons, or the path of one of ours. */
export type Picture = typeof wheat | string;

/** By a word of the English name, so that a commodity which a file adds has a picture too. The first to fit is taken. */
const BY_WORD: [RegExp, Picture][] = [
  [/\b(meal|cake|bran$|feed|fodder|flour|maida|suji|korma|churi|sugar$|salt|gum)/, drawn.sack],
  [/\b(oil$|palmolein|vanaspati|molasses)/, droplet],
  [/\b(dal|rice|poha|sago|masoor)\b/, drawn.bowl],
  [/\b(lea[fv]|spinach|amaranthus|mint|tobacco|cabbage|saag)/, leaves],
  [/\b(wheat|barley|oats)/, wheat],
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
  [/\b(carrot|radish)/, carrot],
  [/\bbanana/, banana],
  [/\b(grape|raisin)/, grape],
  [/\b(lemon|lime|orange|kinnow)/, citrus],
  [/\b(cherry|litchi|jamun|ber\b|amla|plum)/, cherry],
  [/apple|fruit|\b(guava|peach|apricot|fig)/, apple],
  [/flower|rose\b|\b(marigold|jasmine|saffron|mahua|chrysanth|lotus)/, flower],
  [/nut|\b(cashew|almond|makhana)/, nut],
  [/\b(tea|coffee|cocoa)\b/, coffee],
  [/\b(milk|ghee)/, milk],
  [/\bfish/, fish],
  [/\begg/, egg],
  [/wood/, tree],
  [/seed|\b(cumin|fennel|ajwain|cardamom|isabgol)/, drawn.seeds],
];

const BY_CATEGORY: Record<CommodityCategory, Picture> = {
  grain: wheat,
  pulses: bean,
  vegoil_oilseed: drawn.seeds,
  spices: drawn.mortar,
  oil_meal: drawn.sack,
  other: sprout,
};

export function pictureOf(englishName: string, category: CommodityCategory): Picture {
  const name = englishName.toLowerCase();
  return BY_WORD.find(([words]) => words.test(name))?.[1] ?? BY_CATEGORY[category];
}
