/// <reference types="vite/types/importMeta.d.ts" />
import './noEval';

import { noop } from 'es-toolkit';
import { createRoot } from 'react-dom/client';

import { languageOfTag } from '@tarazu/domain/format';
import { crashReports } from '#platform/crashes';
import { $language, $themeChoice } from '#state';
import { App, prepare } from '../src/App';
import { keepOfflineCopy } from './offline/register';

crashReports.start();

// A public page names the language that its reader came in. It never replaces a choice made here before.
const linked = languageOfTag(location.hash.slice(1));
if (linked && localStorage.length === 0) $language.set(linked);

const page = document.documentElement;
$language.subscribe((language) => (page.lang = language));
$themeChoice.subscribe((choice) => (page.style.colorScheme = choice === 'system' ? '' : choice));

// Its files and stored prices then load while React starts. `App` handles a failure.
prepare().catch(noop);
createRoot(document.getElementById('root') as HTMLElement).render(<App />);

if (import.meta.env.PROD) keepOfflineCopy();
