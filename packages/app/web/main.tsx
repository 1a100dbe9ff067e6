/// <reference types="vite/types/importMeta.d.ts" />
import './noEval';

import { createRoot } from 'react-dom/client';

import { crashReports } from '#platform/crashes';
import { $language, $themeChoice } from '#state';
import { App } from '../src/App';
import { keepOfflineCopy } from './offline/register';

crashReports.start();

const page = document.documentElement;
$language.subscribe((language) => (page.lang = language));
$themeChoice.subscribe((choice) => (page.style.colorScheme = choice === 'system' ? '' : choice));

createRoot(document.getElementById('root') as HTMLElement).render(<App />);

if (import.meta.env.PROD) keepOfflineCopy();
