import type { NewPost } from '@tarazu/domain/content';

export const SAMPLE_MARKS = {
  en: { prefix: 'Sample', footnote: 'This is sample text. The events and figures in it are invented.' },
  hi: { prefix: 'नमूना', footnote: 'यह नमूना लेख है। इसकी घटनाएँ और आँकड़े काल्पनिक हैं।' },
};

export const POSTS: NewPost[] = [
  {
    category: 'updates',
    language: 'en',
    title: 'Soybean arrivals thin out across Malwa',
    body: `Farmers are holding back dry lots, and **arrivals fell by about a fifth** over the week. Plants raised their bids twice to keep crushing.

## Arrivals, in tonnes a day

| Mandi | Last week | This week |
| --- | --: | --: |
| Indore | 420 | 335 |
| Dewas | 380 | 310 |
| Ujjain | 450 | 350 |

## What to watch

- Lots above 12% moisture are selling at a discount.
- Meal exporters have bought only for the next fortnight.`,
  },
  {
    category: 'updates',
    language: 'hi',
    title: 'मालवा की मंडियों में सोयाबीन की आवक घटी',
    body: `किसान सूखा माल रोक रहे हैं, जिससे हफ़्ते भर में **आवक क़रीब 20% घटी**। प्लांटों ने दो बार ख़रीद भाव बढ़ाए।

## किन बातों पर नज़र रखें

- 12% से ज़्यादा नमी वाला माल कम भाव पर बिक रहा है।
- खल के निर्यातकों ने सिर्फ़ अगले पखवाड़े की ख़रीद की है।`,
  },
  {
    category: 'policy',
    language: 'en',
    title: 'Registration opens for selling wheat at the support price',
    body: `Growers can register at their cooperative society until the end of the month. Take these along:

1. The land record
2. A bank passbook
3. The mobile number linked to that account`,
  },
  {
    category: 'policy',
    language: 'hi',
    title: 'समर्थन मूल्य पर गेहूँ बेचने का पंजीयन शुरू',
    body: `किसान महीने के आख़िर तक अपनी सहकारी समिति में पंजीयन करा सकते हैं। साथ ले जाएँ:

1. खसरा या खतौनी
2. बैंक पासबुक
3. खाते से जुड़ा मोबाइल नंबर`,
  },
  {
    category: 'sentiment',
    language: 'en',
    title: 'Dal mills buy chana hand to mouth',
    body: 'Besan demand is slow, so mills are covering only a week at a time. Stockists are in no hurry to sell, which keeps the market in a narrow band.',
  },
  {
    category: 'sentiment',
    language: 'hi',
    title: 'चने में दाल मिलों की ख़रीद ज़रूरत भर',
    body: 'बेसन की माँग सुस्त है, इसलिए मिलें हफ़्ते भर का ही माल ले रही हैं। स्टॉकिस्ट भी बेचने की जल्दी में नहीं हैं, जिससे भाव सीमित दायरे में हैं।',
  },
  {
    category: 'updates',
    language: 'en',
    title: 'Rain slows onion loading in Nashik',
    body: 'Two wet days kept trucks away from Lasalgaon. Traders expect the backlog to reach the yards next week, with more damaged bulbs than usual.',
  },
];

export const NOTES: (Omit<NewPost, 'category'> & { commodity: string })[] = [
  {
    commodity: 'Soybean',
    language: 'en',
    title: 'Crush margins decide the next move',
    body: `Plants are barely breaking even, so they cannot bid much higher unless meal does.

## Supply

Farmers still hold about half the crop.

## Demand

Poultry feed makers are using more maize by-products in place of soybean meal.`,
  },
  {
    commodity: 'Soybean',
    language: 'hi',
    title: 'सस्ते आयातित तेल का दबाव',
    body: 'बंदरगाहों पर तेल का स्टॉक ज़्यादा है। जब तक यह नहीं घटता, प्लांट ऊँचे भाव पर सोयाबीन लेने से बचेंगे।',
  },
  {
    commodity: 'Wheat',
    language: 'en',
    title: 'Flour mills are short of stock',
    body: 'Mills hold about three weeks of wheat, against a usual six. Government sales would cap any rise.',
  },
  {
    commodity: 'Chana',
    language: 'en',
    title: 'Yellow peas keep a lid on chana',
    body: 'Besan makers blend in more peas whenever the gap passes ₹2,000 a quintal, and it is near that now.',
  },
];

export const FORECAST_WORDS = {
  up: {
    title: 'should stay firm',
    body: 'Arrivals are thinning while mills keep buying. A large government sale is the main risk.',
  },
  flat: {
    title: 'should hold its range',
    body: 'Buyers are covering only their near needs, and sellers are in no hurry.',
  },
  down: {
    title: 'looks set to ease',
    body: 'Arrivals are building and stockists have turned sellers. Bad weather is the main risk.',
  },
};
