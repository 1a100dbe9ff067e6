import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { letterheadKind, letterheadSchema, setting, SETTING_ID, voiding } from '#books';
import { LANGUAGES } from '#format';
import { parseOrRefuse } from '#input';
import { loadTexts } from '#languages';
import { MUNIM, TestBook } from '../books/test/testBook';
import { sampleSlip } from '../paperPdf/test/samples';
import { chatText } from '.';
import { amountInWords } from './amountInWords';

await Promise.all(LANGUAGES.map((language) => loadTexts(language, ['screens'])));

describe('an amount in words', () => {
  test.each([
    [0, 'Zero rupees only', 'शून्य रुपया मात्र'],
    [50, 'Fifty paise only', 'पचास पैसे मात्र'],
    [1_01, 'One rupee one paisa only', 'एक रुपया एक पैसा मात्र'],
    [1100_00, 'One thousand one hundred rupees only', 'एक हज़ार एक सौ रुपये मात्र'],
    [-40_00, 'Minus forty rupees only', 'माइनस चालीस रुपये मात्र'],
    [
      2_99_768_63,
      'Two lakh ninety-nine thousand seven hundred sixty-eight rupees sixty-three paise only',
      'दो लाख निन्यानवे हज़ार सात सौ अड़सठ रुपये तिरसठ पैसे मात्र',
    ],
    [1205_00_00_007_00, 'One thousand two hundred five crore seven rupees only', 'एक हज़ार दो सौ पाँच करोड़ सात रुपये मात्र'],
  ])('of %i paise', (paise, english, hindi) => {
    expect([amountInWords(paise, 'en'), amountInWords(paise, 'hi')]).toEqual([english, hindi]);
  });

  test.each(LANGUAGES)('is never that of another amount, in %s', (language) => {
    expect(new Set(range(210).map((rupees) => amountInWords(rupees * 100, language))).size).toBe(210);
  });
});

describe('as a message', () => {
  test('a paper says everything, in order', () => {
    expect(chatText(sampleSlip('hi', { revised: true })).split('\n\n')).toEqual([
      'श्री बालाजी ट्रेडिंग कंपनी\nदुकान 14, कृषि उपज मंडी\nदेवास, मध्य प्रदेश 455001\n' +
        'फ़ोन: 98765 43210 · मंडी लाइसेंस: DWS/2019/0412 · GSTIN: 27AAPFU0939F1ZV',
      'बिक्री पर्ची · संशोधित\nनं. B14/26-27 · 24 अक्टूबर 2026\nकिसान: रामकृष्ण द्विवेदी\nफ़सल: सोयाबीन',
      'Gupta Traders\n   बोरी 25 · Qty/क्विंटल 25 · भाव ₹7,000 · रकम ₹1,75,000\n' +
        'लक्ष्मी ऑयल मिल्स\n   नमी 11%\n   बोरी 15 · Qty/क्विंटल 15 · भाव ₹7,000 · रकम ₹1,05,000\n' +
        'जोड़\n   बोरी 40 · Qty/क्विंटल 40 · रकम ₹2,80,000',
      'हम्माली (₹10/बोरी): −₹400\nएडवांस: −₹50,000\nब्याज (1.5% महीना × 120 दिन): −₹3,000\n' +
        'किसान को देना: ₹2,26,600\nदो लाख छब्बीस हज़ार छह सौ रुपये मात्र\nनकद दिया: ₹26,600',
      'भूल-चूक लेनी-देनी।',
      'बैंक: State Bank of India, Dewas\nखाता नं.: 30012345678\nIFSC: SBIN0001234\nUPI आईडी: balaji.trading@sbi',
    ]);
  });

  test('a long one tells its total first, and how many rows it leaves out', () => {
    const table = { columns: [{ title: 'Lot' }], rows: range(130).map((index) => ({ cells: [`Lot ${index}`] })) };
    expect(chatText(sampleSlip('en', { table }))).toMatch(
      /₹2,26,600\n\n\(30 earlier lines are only in the PDF\)\nLot 30\n[^]*Lot 129\n\n/,
    );
  });
});

describe('the letterhead', () => {
  test('takes codes as they are copied from a passbook', () => {
    const typed = { bankAccount: '३००१ 2345 678', ifsc: 'sbin 0001234', upiId: ' firm.1@okaxis', gstNumber: '' };
    expect(parseOrRefuse(letterheadSchema, typed)).toEqual({
      bankAccount: '30012345678',
      ifsc: 'SBIN0001234',
      upiId: 'firm.1@okaxis',
      gstNumber: '',
    });
  });

  test.each([
    [{ upiId: 'firm@sbi&am=500' }, 'A UPI ID looks like'],
    [{ ifsc: 'SBINO001234' }, 'An IFSC has'],
    [{ bankAccount: '3.00E+10' }, 'as the passbook has it'],
  ])('refuses %o', (typed, cause) => {
    expect(() => parseOrRefuse(letterheadSchema, typed)).toThrow(cause);
  });

  test('is the owner’s alone to change', async () => {
    const book = new TestBook();
    const ownUpi = (held) => setting(letterheadKind, held, { upiId: 'munim@sbi' });
    expect(await book.refusalOf(ownUpi(), MUNIM)).toBe('books_owner_only');

    await book.change(setting(letterheadKind, undefined, { upiId: 'owner@sbi' }));
    const held = await book.get(letterheadKind, SETTING_ID);
    expect(await book.refusalOf(ownUpi(held), MUNIM)).toBe('books_owner_only');
    expect(await book.refusalOf(voiding(letterheadKind, held), MUNIM)).toBe('books_owner_only');

    const restored = { action: 'recover', kind: 'letterhead', id: SETTING_ID, record: { ...held, upiId: 'munim@sbi' } };
    expect(await new TestBook().refusalOf(restored, MUNIM)).toBe('books_owner_only');
  });
});
