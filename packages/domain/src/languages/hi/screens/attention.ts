import type { ScreenTexts } from '#languages/locale';

export const attention: ScreenTexts['attention'] = {
  title: 'ध्यान दें',
  toast: 'खाते के एक बदलाव पर आपका फ़ैसला चाहिए। खाते में “ध्यान दें” देखें।',
  intro: 'ये बदलाव अभी खाते में नहीं गिने गए हैं। फ़ैसला होने तक ये यहीं रहेंगे।',
  emptyTitle: 'ध्यान देने को कुछ नहीं है',
  actions: {
    add: '{{subject}}: जोड़ना',
    edit: '{{subject}}: बदलाव',
    void: '{{subject}}: रद्द करना',
    recover: '{{subject}}: इस डिवाइस से वापसी',
  },
  subjects: {
    charges: 'रोज़ के ख़र्चे',
    markReceived: 'दलाली मिली या बाकी का निशान',
    mergeParty: 'पार्टी मिलाना',
    undoPartyImport: 'फ़ाइल से आई पार्टियाँ हटाना',
    other: 'खाते में बदलाव',
  },
  mine: 'यह डिवाइस',
  theirs: 'दूसरा डिवाइस',
  same: 'अब दोनों डिवाइस पर एक ही बात है।',
  keep: 'इसे रखें',
  correct: 'सुधारें',
  discard: 'हटाएँ',
  discardTitle: 'यह बदलाव हटा दें?',
  discardMessage: 'यह इस डिवाइस से हट जाएगा और खाते में कभी नहीं पहुँचेगा।',
  waits: 'सेव हो गया। मालिक की मंज़ूरी के बाद खाते में गिना जाएगा।',
  approve: 'मंज़ूर करें',
  decline: 'मना करें',
  declineTitle: 'इस बदलाव को मना करें?',
  declineMessage: 'यह खाते में नहीं चढ़ेगा। जिसने किया था, वह इसे दोबारा लिख सकता है।',
};
