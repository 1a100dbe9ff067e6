import type { Wording } from '@tarazu/domain/messages';

// Markdown, shown until the operator supplies their own. Every statement here describes what the code does.

export const DEFAULT_TERMS: Wording = {
  en: `{operator} runs this service. By making an account you agree to these terms. You must be 18 or older.

## Prices and outlooks
Prices come from mandi reports and can be late or wrong. Forecasts and outlooks are estimates, not advice. Check with the mandi before you buy, sell or travel.

## Trades
A deal is between the two parties. We do not buy, sell, inspect or carry goods, hold money, or guarantee anyone. Names and GST numbers are as their owners declared them. Licences, mandi fees and taxes are your responsibility.

## What is not allowed
- Posting goods that you do not have or do not mean to buy.
- Making up prices, deals or ratings.
- Posing as someone else, abuse, threats or spam.
- Uploading anything unlawful, or papers that you have no right to share.

You can report a trade or a person and block anyone. We may close trades and suspend accounts that break these rules.

## Your books
Your books are yours. You can export them at any time, and you should keep your own copy of whatever the law asks you to keep.

## Ending your account
You can ask us to delete your data at any time, in Profile. These terms are governed by the laws of India.`,
  hi: `यह सेवा {operator} चलाता है। अकाउंट बनाकर आप इन शर्तों को मानते हैं। आपकी उम्र कम से कम 18 साल होनी चाहिए।

## भाव और अनुमान
भाव मंडियों की रिपोर्ट से आते हैं और देर से या गलत भी हो सकते हैं। आगे के भाव सिर्फ़ अनुमान हैं, सलाह नहीं। ख़रीदने, बेचने या माल ले जाने से पहले मंडी से पक्का कर लें।

## सौदे
सौदा दोनों पक्षों के बीच होता है। हम न माल ख़रीदते-बेचते हैं, न उसकी जाँच या ढुलाई करते हैं, न पैसा रखते हैं और न किसी की गारंटी लेते हैं। नाम और जीएसटी नंबर वही हैं जो लोगों ने ख़ुद बताए हैं। लाइसेंस, मंडी शुल्क और टैक्स आपकी ज़िम्मेदारी हैं।

## क्या मना है
- ऐसा माल डालना जो आपके पास नहीं है या जिसे आप ख़रीदना नहीं चाहते।
- झूठे भाव, सौदे या रेटिंग बनाना।
- किसी और के नाम से काम करना, गाली, धमकी या स्पैम।
- कोई गैरकानूनी चीज़ या ऐसे कागज़ डालना जिन्हें दिखाने का आपको हक़ नहीं।

आप किसी सौदे या व्यक्ति की शिकायत कर सकते हैं और किसी को भी ब्लॉक कर सकते हैं। नियम तोड़ने पर हम सौदा बंद और अकाउंट निलंबित कर सकते हैं।

## आपका बही-खाता
आपका बही-खाता आपका है। आप उसे कभी भी निकाल सकते हैं। कानून जो हिसाब रखने को कहता है, उसकी एक नकल अपने पास भी रखें।

## अकाउंट बंद करना
आप प्रोफ़ाइल में जाकर कभी भी अपना डेटा मिटाने को कह सकते हैं। इन शर्तों पर भारत का कानून लागू होता है।`,
};

export const DEFAULT_PRIVACY_NOTICE: Wording = {
  en: `{operator} keeps your data in order to run this service. We do not sell it or use it for advertising.

## What we keep
- Your phone number or e-mail address, name, line of work, state, district and language.
- Your passkeys’ public keys, and the names of the devices on which you are signed in.
- What you enter: trades, offers, messages, documents, ratings, reports, alerts and books.

We do not read your contacts or your location, and photos lose their location data when you upload them. If crash reports are switched on, Bugsnag receives the technical details of a crash.

## Who sees it
- Signed-in users see your name, place, rating and trades, and a trade’s documents while it is open.
- Offers and messages are seen by the two parties and by their organisation’s admin. Our admins read them only when there is a report, and each reading is logged.
- Your phone number or e-mail address is seen by our admins, and by the other party once a deal is agreed.
- Your books are shown to you alone.

## Your rights
In Profile you can correct your details, download your data and ask us to delete it. Without the app, ask at {deletionUrl}

A request hides your profile at once, and we complete it within 30 days. The figures of completed trades and the stars you gave stay, without your name. What other people wrote in their own books stays theirs. Copies in our backups go as those backups are replaced.`,
  hi: `{operator} यह सेवा चलाने के लिए आपका डेटा रखता है। हम इसे न बेचते हैं, न विज्ञापन में इस्तेमाल करते हैं।

## हम क्या रखते हैं
- आपका फ़ोन नंबर या ईमेल, नाम, काम, राज्य, ज़िला और भाषा।
- आपकी पासकी का सार्वजनिक हिस्सा, और उन डिवाइस के नाम जिन पर आप साइन इन हैं।
- जो आप ख़ुद डालते हैं: सौदे, ऑफ़र, संदेश, दस्तावेज़, रेटिंग, शिकायतें, अलर्ट और बही-खाता।

हम आपके कॉन्टैक्ट या लोकेशन नहीं पढ़ते, और फ़ोटो डालते समय उससे लोकेशन हटा दी जाती है। अगर क्रैश रिपोर्ट चालू है, तो ऐप अचानक बंद होने की तकनीकी जानकारी Bugsnag को जाती है।

## कौन क्या देखता है
- साइन इन किए हुए लोग आपका नाम, जगह, रेटिंग और सौदे देखते हैं, और सौदा खुला रहने तक उसके दस्तावेज़ भी।
- ऑफ़र और संदेश दोनों पक्ष और उनकी संस्था के एडमिन देखते हैं। हमारे एडमिन इन्हें शिकायत होने पर ही पढ़ते हैं, और हर बार यह दर्ज होता है।
- आपका फ़ोन नंबर या ईमेल हमारे एडमिन देखते हैं, और सौदा तय होने के बाद दूसरा पक्ष।
- आपका बही-खाता सिर्फ़ आपको दिखता है।

## आपके अधिकार
प्रोफ़ाइल में आप अपनी जानकारी सुधार सकते हैं, अपना डेटा डाउनलोड कर सकते हैं और उसे मिटाने को कह सकते हैं। ऐप न हो तो यहाँ अनुरोध करें: {deletionUrl}

अनुरोध करते ही आपकी प्रोफ़ाइल छिप जाती है, और हम 30 दिन के अंदर डेटा मिटा देते हैं। पूरे हो चुके सौदों के आँकड़े और आपके दिए स्टार आपके नाम के बिना रहते हैं। दूसरों ने अपने बही-खाते में जो लिखा है, वह उनका ही रहता है। बैकअप में पड़ी नकल पुराने बैकअप हटने के साथ मिट जाती है।`,
};
