import type { Day, Language } from '@tarazu/domain/format';
import type { Refusal } from '@tarazu/domain/messages';

import { without } from 'es-toolkit';
import { html, raw } from 'hono/html';

import { formatDay, LANGUAGES } from '@tarazu/domain/format';
import { languageName, translator } from '@tarazu/domain/languages';
import { DELETION_DAYS, DELETION_EFFECTS } from '@tarazu/domain/moderation';

export type PageStep = { name: 'contact' | 'code' | 'no_account'; contact: string } | { name: 'requested'; dueOn: Day };

type Html = ReturnType<typeof html>;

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
  const t = translator(language);
  const error = refusal && html`<p role="alert">${refusal.messageIn(language)}</p>`;
  const startAgain = html`<a href="?language=${language}">${t('deletion.page.startAgain')}</a>`;

  switch (step.name) {
    case 'contact':
      return html`<form method="post">
        <p>${t('deletion.page.contactHint')}</p>
        <label
          >${t('deletion.page.contact')}<input
            name="contact"
            value="${step.contact}"
            inputmode="email"
            autocomplete="username"
            maxlength="254"
            required
        /></label>
        ${error}
        <button>${t('deletion.page.sendCode')}</button>
      </form>`;
    case 'code':
      return html`<form method="post">
        <p>${t('deletion.page.codeHint', { contact: step.contact })}</p>
        <input type="hidden" name="contact" value="${step.contact}" />
        <label
          >${t('deletion.page.code')}<input
            name="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            maxlength="20"
            required
            autofocus
        /></label>
        ${error}
        <button class="danger">${t('deletion.page.confirm')}</button>
        ${startAgain}
      </form>`;
    case 'no_account':
      return html`<p role="status">${t('deletion.page.noAccount', { contact: step.contact })}</p>
        ${startAgain}`;
    case 'requested':
      return html`<p role="status">${t('deletion.page.requested', { day: formatDay(step.dueOn, language) })}</p>`;
  }
}

export function renderPage(language: Language, step: PageStep, refusal?: Refusal): Html {
  const t = translator(language);
  const otherLanguages = without(LANGUAGES, language).map(
    (other) => html`<a href="?language=${other}" lang="${other}">${languageName(other)}</a>`,
  );
  const stages = DELETION_EFFECTS.map(
    ({ stage, effects }) =>
      html`<h2>${t(`deletion.stages.${stage}`, { days: DELETION_DAYS })}</h2>
        <ul>
          ${effects.map((effect) => html`<li>${t(`deletion.effects.${effect}`)}</li>`)}
        </ul>`,
  );
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('deletion.page.title')} · ${t('app.name')}</title>
        <link rel="icon" href="data:," />
        <style>
          ${raw(STYLE)}
        </style>
      </head>
      <body>
        <header>
          <b>${t('app.name')}</b>
          ${otherLanguages}
        </header>
        <main>
          <h1>${t('deletion.page.title')}</h1>
          ${renderStep(language, step, refusal)} ${step.name !== 'no_account' && stages}
          <p><a href="/app/profile">${t('deletion.page.openApp')}</a></p>
        </main>
      </body>
    </html>`;
}
