import { runInNewContext } from 'node:vm';

import { read } from '../release/tools';
import { parsePrinted } from './engines';

export interface StartUp {
  /** Metro's ids of the modules that ran before the first screen. */
  ran: number[];
  /** The native modules that were asked for by then. */
  nativeModules: string[];
  milliseconds: number;
}

interface FirstScreen {
  name: string;
  isSignedIn: boolean;
  appState?: 'active' | 'background';
  /** Words that the screen has and its skeleton lacks. */
  label: string;
  /** The minified size of the modules that release 0.1.0 ran before it. */
  releasedBytes: number;
  /** Just above what runs today, so that a library which starts to load early is noticed. */
  maxBytes: number;
}

export const FIRST_SCREENS: FirstScreen[] = [
  { name: 'Sign-in', isSignedIn: false, label: 'Send code', releasedBytes: 1_558_751, maxBytes: 1_125_000 },
  { name: 'Prices', isSignedIn: true, label: 'Commodity', releasedBytes: 1_879_919, maxBytes: 1_290_000 },
];

export function startUpScript(bundle: string, screen: FirstScreen): string {
  return [
    `var FIRST_SCREEN = ${JSON.stringify(screen)};`,
    read('test/hermes/barePhone.js'),
    read(bundle),
    'startApp();',
  ].join('\n');
}

/** The same modules run on any engine, so counting them needs no Hermes. */
export async function startOnNode(bundle: string, screen: FirstScreen): Promise<StartUp> {
  const HermesInternal = { hasPromise: () => true };
  const script = startUpScript(bundle, screen);
  return parsePrinted(
    await new Promise((print) => runInNewContext(script, { HermesInternal, print, setTimeout, TextEncoder })),
  );
}

export function bytesRun(bundle: string, { ran }: StartUp): number {
  const idOf = (definition: string) => Number(/\},(\d+),(\[[\w,]*\]|\{".*\})\);$/m.exec(definition)![1]);
  const [, ...definitions] = read(bundle).split(/^(?=__d\()/m);
  return Buffer.byteLength(definitions.filter((definition) => ran.includes(idOf(definition))).join(''));
}
