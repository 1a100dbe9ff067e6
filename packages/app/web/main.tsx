/// <reference types="vite/types/importMeta.d.ts" />
import './noEval';

import { noop } from 'es-toolkit';
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { crashReports } from '../src/platform/crashes';
import { $language, $themeChoice } from '../src/state';
import { keepOfflineCopy } from './offlineCopy';

crashReports.start();

const page = document.documentElement;
$language.subscribe((language) => (page.lang = language));
$themeChoice.subscribe((choice) => (page.style.colorScheme = choice === 'system' ? '' : choice));

createRoot(document.getElementById('root') as HTMLElement).render(<App />);

// Browsers allow no service worker over plain HTTP or in some private windows. The app then works online only.
if (import.meta.env.PROD) keepOfflineCopy().catch(noop);
