import { fireEvent, render, screen, waitFor } from '@testing-library/react';
import { beforeEach, expect, test, vi } from 'vitest';
import * as z from 'zod';

import { priceInRupees, quantityField } from '@tarazu/domain/input';
import { rule } from '@tarazu/domain/messages';
import { ApiError, NetworkError } from '#api';
import { loadLanguage } from '#i18n';
import { $language } from '#state';
import { Button } from '../controls/Button';
import { SubmitButton } from './SubmitButton';
import { NumberField } from './TypedFields';
import { useForm } from './useForm';

const offerSchema = z.object({ price: priceInRupees, quantity: quantityField.optional() });

function OfferForm({ onSubmit = vi.fn(), schema = offerSchema }) {
  const form = useForm({ schema, defaultValues: { quantity: 50 }, onSubmit });
  return (
    <>
      <NumberField form={form} name="price" label="Price" />
      <NumberField form={form} name="quantity" label="Quantity" />
      <Button label="Mandi price" onPress={() => form.setValue('price', 5450)} />
      <Button label="Start again" onPress={() => form.reset()} />
      <SubmitButton form={form} label="Send" />
    </>
  );
}

const box = (label: string) => screen.getByLabelText<HTMLInputElement>(label);
const type = (label: string, value: string) => fireEvent.change(box(label), { target: { value } });
const press = (label: string) => fireEvent.click(screen.getByText(label));

beforeEach(async () => {
  $language.set('en');
  await loadLanguage();
});

test.each([
  ['1,25,000.50', 125000.5],
  ['५६००', 5600],
  ['5600.', 5600],
])('%s stays as typed and is submitted as %d', async (typed, price) => {
  const onSubmit = vi.fn();
  render(<OfferForm onSubmit={onSubmit} />);
  type('Price', typed);
  press('Send');
  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ price, quantity: 50 }));
  expect(box('Price').value).toBe(typed);
});

test('an emptied number does not fall back to its default', async () => {
  const onSubmit = vi.fn();
  render(<OfferForm onSubmit={onSubmit} />);
  type('Quantity', '');
  type('Price', '10');
  press('Send');
  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ price: 10 }));
  expect(box('Quantity').value).toBe('');
});

test('a value set by the form replaces what was typed', () => {
  render(<OfferForm />);
  type('Price', '5,600');
  press('Mandi price');
  expect(box('Price').value).toBe('5450');
  type('Quantity', '');
  press('Start again');
  expect([box('Price').value, box('Quantity').value]).toEqual(['', '50']);
});

test('an unreadable number is refused with its cause, in the current language', async () => {
  $language.set('hi');
  await loadLanguage();
  render(<OfferForm />);
  type('Price', '12,5');
  press('Send');
  expect((await screen.findByRole('alert')).textContent).toContain('कॉमा');
});

test.each([
  ['at its field', new ApiError(409, { code: 'value_invalid', message: 'Too low', field: 'price' }), 'Too low', 'true'],
  [
    'in a notice, for a field not shown',
    new ApiError(400, { code: 'value_invalid', message: 'No unit', field: 'unit' }),
    'No unit',
    'false',
  ],
  ['in a notice, with no network', new NetworkError(), 'needs a connection', 'false'],
])('a failed save shows %s, keeps the input and can be sent again', async (_where, error, message, isInvalid) => {
  const onSubmit = vi.fn().mockRejectedValueOnce(error);
  render(<OfferForm onSubmit={onSubmit} />);
  type('Price', '5,500');
  press('Send');
  expect((await screen.findByRole('alert')).textContent).toContain(message);
  expect(box('Price').getAttribute('aria-invalid')).toBe(isInvalid);
  expect(box('Price').value).toBe('5,500');

  await screen.findByRole('button', { name: 'Send', busy: false });
  press('Send');
  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  expect(onSubmit).toHaveBeenCalledTimes(2);
});

test('a broken rule that names no field stops the save and is shown', async () => {
  const onSubmit = vi.fn();
  render(<OfferForm onSubmit={onSubmit} schema={offerSchema.refine(() => false, rule('amount_too_large'))} />);
  type('Price', '10');
  press('Send');
  expect((await screen.findByRole('alert')).textContent).toBe('This amount is too large');
  expect(onSubmit).not.toHaveBeenCalled();
});
