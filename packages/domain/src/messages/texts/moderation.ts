import type { Wordings } from '../wording';

export const moderationTexts = {
  report_note_needed: { en: 'Say what happened', hi: 'बताएँ कि क्या हुआ' },
  report_about_self: { en: 'You cannot report yourself', hi: 'आप अपनी ही शिकायत नहीं कर सकते' },
  report_already_open: {
    en: 'You have already reported this, and our staff will look at it',
    hi: 'आप इसकी शिकायत कर चुके हैं। हमारा स्टाफ़ इसे देखेगा',
  },
  report_already_decided: { en: 'This report has already been dealt with', hi: 'इस शिकायत पर फ़ैसला हो चुका है' },
  report_remedy_stale: {
    en: 'The trade or the account has changed, so this can no longer be done. Look at the report again',
    hi: 'सौदे या अकाउंट की स्थिति बदल गई है, इसलिए अब यह नहीं हो सकता। शिकायत दोबारा देखें',
  },
  block_self: { en: 'You cannot block yourself', hi: 'आप ख़ुद को ब्लॉक नहीं कर सकते' },
  too_many_blocks: {
    en: 'You can block at most {limit} people. Unblock someone in Profile first',
    hi: 'ज़्यादा से ज़्यादा {limit} लोग ब्लॉक हो सकते हैं। पहले प्रोफ़ाइल में जाकर किसी को अनब्लॉक करें',
  },
  suspend_self: {
    en: 'You cannot suspend your own account. Ask another admin',
    hi: 'आप अपना अकाउंट निलंबित नहीं कर सकते। किसी दूसरे एडमिन से कहें',
  },
  deletion_pending: {
    en: 'This account is waiting to be deleted, so this cannot be done',
    hi: 'यह अकाउंट मिटाया जाने वाला है, इसलिए यह काम नहीं हो सकता',
  },
} satisfies Wordings;
