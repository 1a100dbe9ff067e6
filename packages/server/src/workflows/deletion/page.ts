import type { Day, Language } from '@tarazu/domain/format';
import type { MessageParams, Refusal, Wording, Wordings } from '@tarazu/domain/messages';

import { html, raw } from 'hono/html';

import { formatDay } from '@tarazu/domain/format';
import { fillWording } from '@tarazu/domain/messages';
import { DELETION_EFFECTS } from '@tarazu/domain/moderation';

export type PageStep = { name: 'contact' | 'code' | 'no_account'; contact: string } | { name: 'requested'; dueOn: Day };

type Html = ReturnType<typeof html>;

const WORDS = {
  product: { en: 'Tarazu', hi: 'तराज़ू' },
  otherLanguage: { en: 'हिन्दी', hi: 'English' },
  title: { en: 'Delete your account and data', hi: 'अपना अकाउंट और डेटा मिटाएँ' },
  contact: { en: 'Mobile number or e-mail', hi: 'मोबाइल नंबर या ईमेल' },
  contactHint: {
    en: 'We will send a code, to be sure that the account is yours.',
    hi: 'अकाउंट आपका ही है, यह पक्का करने के लिए हम एक कोड भेजेंगे।',
  },
  sendCode: { en: 'Send code', hi: 'कोड भेजें' },
  code: { en: '6-digit code', hi: '6 अंकों का कोड' },
  codeHint: { en: 'Enter the code that we sent to {contact}.', hi: '{contact} पर भेजा गया कोड लिखें।' },
  confirm: { en: 'Delete my data', hi: 'मेरा डेटा मिटाएँ' },
  startAgain: { en: 'Start again', hi: 'फिर से शुरू करें' },
  noAccount: {
    en: 'There is no account for {contact}, so there is nothing to delete.',
    hi: '{contact} का कोई अकाउंट नहीं है, इसलिए मिटाने को कुछ नहीं है।',
  },
  requested: {
    en: 'Your profile is now hidden, and your data will be deleted by {day}. Until it is, you can sign in to export your books or withdraw this request.',
    hi: 'आपकी प्रोफ़ाइल छिपा दी गई है और डेटा {day} तक मिटा दिया जाएगा। मिटने से पहले आप साइन इन करके अपना बही-खाता निकाल सकते हैं या अनुरोध वापस ले सकते हैं।',
  },
  openApp: { en: 'Open Tarazu in this browser', hi: 'इसी ब्राउज़र में तराज़ू खोलें' },
} satisfies Wordings;

const STYLE = `
:root { color-scheme: light dark; --ground: #fff; --strong: #18181b; --text: #52525b; --line: #18181b22; --accent: #1f7a3f; --danger: #c8233f }
@media (prefers-color-scheme: dark) {
  :root { --ground: #16171a; --strong: #f4f4f5; --text: #adb1b8; --line: #ffffff22; --accent: #3ba55d; --danger: #f6465d }
}
* { box-sizing: border-box }
body { max-width: 30rem; margin: auto; padding: 0 1rem 2rem; background: var(--ground); color: var(--text); font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere }
header { display: flex; justify-content: space-between; align-items: center; min-height: 3.5rem; border-bottom: 1px solid var(--line) }
b, h1, h2, label, [role=status] { color: var(--strong) }
h1 { font-size: 1.35rem }
h2 { margin: 1.25rem 0 .25rem; padding-top: 1rem; border-top: 1px solid var(--line); font-size: 1rem }
ul { margin: 0; padding-left: 1.25rem }
a { display: inline-block; padding: .65rem 0; color: var(--accent); font-weight: 600 }
input, button { width: 100%; min-height: 3rem; margin: .25rem 0 .5rem; padding: 0 .75rem; border: 1px solid var(--text); border-radius: 6px; background: none; color: var(--strong); font: inherit }
button { border: 0; background: var(--accent); color: var(--ground); font-weight: 600; cursor: pointer }
button.danger { background: var(--danger) }
[role=alert] { margin: 0 0 .5rem; color: var(--danger) }`;

function renderStep(language: Language, step: PageStep, refusal: Refusal | undefined): Html {
  const say = (wording: Wording, params?: MessageParams): string => fillWording(wording, language, params);
  const error = refusal && html`<p role="alert">${refusal.messageIn(language)}</p>`;
  const startAgain = html`<a href="?language=${language}">${say(WORDS.startAgain)}</a>`;

  switch (step.name) {
    case 'contact':
      return html`<form method="post">
        <p>${say(WORDS.contactHint)}</p>
        <label
          >${say(WORDS.contact)}<input
            name="contact"
            value="${step.contact}"
            inputmode="email"
            autocomplete="username"
            maxlength="254"
            required
        /></label>
        ${error}
        <button>${say(WORDS.sendCode)}</button>
      </form>`;
    case 'code':
      return html`<form method="post">
        <p>${say(WORDS.codeHint, { contact: step.contact })}</p>
        <input type="hidden" name="contact" value="${step.contact}" />
        <label
          >${say(WORDS.code)}<input
            name="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            maxlength="20"
            required
            autofocus
        /></label>
        ${error}
        <button class="danger">${say(WORDS.confirm)}</button>
        ${startAgain}
      </form>`;
    case 'no_account':
      return html`<p role="status">${say(WORDS.noAccount, { contact: step.contact })}</p>
        ${startAgain}`;
    case 'requested':
      return html`<p role="status">${say(WORDS.requested, { day: formatDay(step.dueOn, language) })}</p>`;
  }
}

export function renderPage(language: Language, step: PageStep, refusal?: Refusal): Html {
  const otherLanguage = language === 'en' ? 'hi' : 'en';
  const effects = Object.values(DELETION_EFFECTS).map(
    ({ heading, points }) =>
      html`<h2>${heading[language]}</h2>
        <ul>
          ${points.map((point) => html`<li>${point[language]}</li>`)}
        </ul>`,
  );
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${WORDS.title[language]} · ${WORDS.product[language]}</title>
        <link rel="icon" href="data:," />
        <style>
          ${raw(STYLE)}
        </style>
      </head>
      <body>
        <header>
          <b>${WORDS.product[language]}</b>
          <a href="?language=${otherLanguage}" lang="${otherLanguage}">${WORDS.otherLanguage[language]}</a>
        </header>
        <main>
          <h1>${WORDS.title[language]}</h1>
          ${renderStep(language, step, refusal)} ${step.name !== 'no_account' && effects}
          <p><a href="/app/profile">${WORDS.openApp[language]}</a></p>
        </main>
      </body>
    </html>`;
}
