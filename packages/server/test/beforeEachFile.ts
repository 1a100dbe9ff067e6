import { loadLanguages } from '#platform/languages';
import { waitOutMidnight } from './midnight';

await waitOutMidnight();
await loadLanguages();
