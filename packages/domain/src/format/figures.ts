/** Money as the API and the screens have it, with at most two decimals. The brand exists only for the compiler. */
export type Rupees = number & { readonly money: 'rupees' };

/** Stands in for a figure that does not exist, which is never the same as zero. */
export const NO_VALUE = '—';

const MINUS = '−';

/** The last three digits, then pairs: 1,25,000. */
function groupDigits(digits: string): string {
  'worklet';
  let grouped = digits.slice(-3);
  for (let end = digits.length - 3; end > 0; end -= 2) {
    grouped = `${digits.slice(Math.max(0, end - 2), end)},${grouped}`;
  }
  return grouped;
}

/** Up to three decimals, as quantities have, and no trailing zeros: 1,250.5. */
export function formatNumber(value: number): string {
  'worklet';
  const thousandths = Math.round(Math.abs(value) * 1000);
  const decimals = String((thousandths % 1000) / 1000).slice(1);
  return (value < 0 && thousandths > 0 ? MINUS : '') + groupDigits(String(Math.floor(thousandths / 1000))) + decimals;
}

/** Paise show only when there are some: ₹5,600 and ₹5,600.50. */
export function formatRupees(rupees: Rupees): string {
  'worklet';
  const paise = Math.round(Math.abs(rupees) * 100);
  const decimals = paise % 100 === 0 ? '' : `.${String(paise % 100).padStart(2, '0')}`;
  return `${rupees < 0 && paise > 0 ? MINUS : ''}₹${groupDigits(String(Math.floor(paise / 100)))}${decimals}`;
}

export function formatRupeeChange(rupees: Rupees): string {
  'worklet';
  return (rupees > 0 ? '+' : '') + formatRupees(rupees);
}

export function formatPercentChange(percent: number): string {
  'worklet';
  const figure = Math.abs(percent).toFixed(2);
  if (figure === '0.00') return '0.00%';
  return `${percent > 0 ? '+' : MINUS}${figure}%`;
}
