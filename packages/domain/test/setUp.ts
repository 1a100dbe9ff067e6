import { LANGUAGES } from '#format';
import { loadTexts } from '#languages';

await Promise.all(LANGUAGES.map((language) => loadTexts(language, ['shared'])));
