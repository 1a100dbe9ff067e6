import type { ServerTexts } from '#languages/locale';

export const common: ServerTexts['common'] = {
  refusals: {
    cursor_invalid: 'सूची का यह पन्ना सही नहीं है। सूची फिर से खोलें',
    request_unreadable: 'अनुरोध पढ़ा नहीं जा सका',
    request_too_large: 'अनुरोध बहुत बड़ा है',
    sign_in_needed: 'आगे बढ़ने के लिए साइन इन करें',
    app_outdated: 'यह ऐप पुराना हो गया है। आगे बढ़ने के लिए इसे अपडेट करें',
    profile_needed: 'पहले अपनी प्रोफ़ाइल पूरी करें',
    too_many_requests: 'बहुत बार कोशिश हो चुकी है। {{minutes}} मिनट बाद फिर कोशिश करें',
    files_unavailable: 'अभी दस्तावेज़ सहेजे या खोले नहीं जा सकते। थोड़ी देर में फिर कोशिश करें',
    server_fault: 'हमारी तरफ़ कुछ गड़बड़ हुई। फिर कोशिश करें',
  },
};
