import type { Language } from '#format';
import type { Paise } from '#money';
import type { Firm, Paper, WordedPaper } from '#papers';

import { wordPaper } from '#papers';

const rupees = (amount: number): Paise => (amount * 100) as Paise;

export const FIRM: Firm = {
  firmName: 'श्री बालाजी ट्रेडिंग कंपनी',
  address: 'दुकान 14, कृषि उपज मंडी\nदेवास, मध्य प्रदेश 455001',
  phone: '98765 43210',
  licenceNumber: 'DWS/2019/0412',
  gstNumber: '27AAPFU0939F1ZV',
  bankName: 'State Bank of India, Dewas',
  bankAccount: '30012345678',
  ifsc: 'SBIN0001234',
  upiId: 'balaji.trading@sbi',
  footnote: 'भूल-चूक लेनी-देनी।',
};

export const SLIP: Paper = {
  title: 'बिक्री पर्ची',
  number: 'B14/26-27',
  date: '2026-10-24',
  party: { label: 'किसान', name: 'रामकृष्ण द्विवेदी', details: 'टोंकखुर्द · 91234 56780' },
  facts: [['फ़सल', 'सोयाबीन']],
  table: {
    columns: [{ title: 'ख़रीदार' }, ...['बोरी', 'Qty/क्विंटल', 'भाव', 'रकम'].map((title) => ({ title, figure: true }))],
    rows: [
      { cells: ['Gupta Traders', '25', '25', '₹7,000', '₹1,75,000'] },
      { cells: ['लक्ष्मी ऑयल मिल्स', '15', '15', '₹7,000', '₹1,05,000'], note: 'नमी 11%' },
    ],
    totals: ['जोड़', '40', '40', '', '₹2,80,000'],
  },
  sums: [
    { label: 'हम्माली (₹10/बोरी)', amount: rupees(-400), signed: true },
    { label: 'एडवांस', amount: rupees(-50_000), signed: true },
    { label: 'ब्याज (1.5% महीना × 120 दिन)', amount: rupees(-3000), signed: true },
  ],
  total: { label: 'किसान को देना', amount: rupees(226_600) },
  afterTotal: [{ label: 'नकद दिया', amount: rupees(26_600) }],
  partySigns: true,
};

export function sampleSlip(language: Language, changes?: Partial<Paper>, firm?: Partial<Firm>): WordedPaper {
  return wordPaper({ ...SLIP, ...changes }, { ...FIRM, ...firm }, language);
}
