import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { ApiError } from '../../services/api/ApiError';
import { FormSheet } from './FormSheet';
import { MoneyField } from './NumberField';
import { useForm } from './useForm';

async function renderPriceForm(submit) {
  const onClose = jest.fn();
  function PriceForm() {
    const form = useForm({ initialValues: { priceCents: null }, submit });
    return (
      <FormSheet title="Price" form={form} submitLabel="Save" onClose={onClose}>
        <MoneyField label="Amount" {...form.getFieldProps('priceCents')} />
      </FormSheet>
    );
  }
  await renderScreen(PriceForm);
  return { onClose };
}

const typeAmount = (text) => fireEvent.changeText(screen.getByLabelText('Amount'), text);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test("the server's field error appears at its field, with the input kept", async () => {
  const fieldError = { field: 'priceCents', code: 'too_big', detail: '', limit: 10_000 };
  await renderPriceForm(() =>
    Promise.reject(new ApiError('validation_failed', 422, '', {}, [fieldError])),
  );

  typeAmount('$250');
  pressButton('Save');

  expect(await screen.findByText('Must be $100.00 or less.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('$250');
});

test('text that is no amount is not submitted', async () => {
  const submit = jest.fn();
  await renderPriceForm(submit);

  typeAmount('25,50');
  pressButton('Save');

  expect(screen.getByText('Enter an amount in dollars, like 25.00.')).toBeOnTheScreen();
  expect(submit).not.toHaveBeenCalled();
});

test('a second tap does not submit twice', async () => {
  const submit = jest.fn(() => new Promise(() => undefined));
  await renderPriceForm(submit);

  pressButton('Save');
  pressButton('Save');

  expect(submit).toHaveBeenCalledTimes(1);
});

test('closing an edited form asks first', async () => {
  const { onClose } = await renderPriceForm(jest.fn());

  typeAmount('25');
  pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
