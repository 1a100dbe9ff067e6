import type { ServerTexts } from '#languages/locale';

export const moderation: ServerTexts['moderation'] = {
  refusals: {
    report_about_self: 'आप अपनी ही शिकायत नहीं कर सकते',
    report_already_open: 'आप इसकी शिकायत कर चुके हैं। हमारा स्टाफ़ इसे देखेगा',
    report_already_decided: 'इस शिकायत पर फ़ैसला हो चुका है',
    report_remedy_stale: 'सौदे या अकाउंट की स्थिति बदल गई है, इसलिए अब यह नहीं हो सकता। शिकायत दोबारा देखें',
    block_self: 'आप ख़ुद को ब्लॉक नहीं कर सकते',
    too_many_blocks: 'ज़्यादा से ज़्यादा {{limit}} लोग ब्लॉक हो सकते हैं। पहले प्रोफ़ाइल में जाकर किसी को अनब्लॉक करें',
    suspend_self: 'आप अपना अकाउंट निलंबित नहीं कर सकते। किसी दूसरे एडमिन से कहें',
    deletion_pending: 'यह अकाउंट मिटाया जाने वाला है, इसलिए यह काम नहीं हो सकता',
  },
  alerts: {
    report_received: { title: 'नई शिकायत', body: 'किसी सौदे या व्यक्ति की शिकायत आई है।' },
    report_upheld: { title: 'हमने आपकी शिकायत देखी', body: 'हमने उस पर कार्रवाई की है। धन्यवाद।' },
    report_dismissed: { title: 'हमने आपकी शिकायत देखी', body: 'हमें कोई नियम टूटा नहीं मिला। आप चाहें तो उन्हें ब्लॉक कर सकते हैं।' },
    deletion_requested: { title: 'डेटा मिटाने का नया अनुरोध', body: 'इसे {{day}} तक पूरा करें।' },
    deletion_due: { title: 'डेटा मिटाने के {{count}} अनुरोध जल्द पूरे करें', body: 'सबसे पहली आख़िरी तारीख़ {{day}} है।' },
  },
};
