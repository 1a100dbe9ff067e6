/// <reference types="vite/types/importMeta.d.ts" />
import './noEval';

import { noop } from 'es-toolkit';
import { createRoot } from 'react-dom/client';

import { crashReports } from '#platform/crashes';
import { $language, $themeChoice } from '#state';
import { App } from '../src/App';

crashReports.start();

const page = document.documentElement;
$language.subscribe((language) => (page.lang = language));
$themeChoice.subscribe((choice) => (page.style.colorScheme = choice === 'system' ? '' : choice));

createRoot(document.getElementById('root') as HTMLElement).render(<App />);

// Keeps the app's files on the device. Over plain HTTP and in some private windows the app works online only.
if (import.meta.env.PROD) navigator.serviceWorker?.register(`${import.meta.env.BASE_URL}sw.js`).catch(noop);
