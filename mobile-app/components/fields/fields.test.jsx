import { valibotResolver } from '@hookform/resolvers/valibot';
import { profileChangesSchema } from '@kinpurse/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { updateSettings } from '../../hooks';
import { renderWithProviders } from '../../testing';
import { AmountField, Button, CurrencyField, DateField, FormField } from '../index';

jest.mock('../../services', () => ({ useToday: () => '2027-03-15' }));

const onChange = jest.fn();

function ControlledField({ component: Field, initialValue = null, ...fieldProps }) {
  const [value, setValue] = useState(initialValue);
  function handleChange(nextValue) {
    setValue(nextValue);
    onChange(nextValue);
  }
  return <Field label="Field" value={value} onChange={handleChange} {...fieldProps} />;
}

const getInput = () => screen.getByLabelText('Field');

beforeEach(() => onChange.mockClear());

describe('AmountField', () => {
  test('reads a decimal comma and keeps the typed text', async () => {
    renderWithProviders(<ControlledField component={AmountField} currency="EUR" />);
    await userEvent.type(getInput(), '23,70');
    expect(onChange).toHaveBeenLastCalledWith(2370);
    expect(getInput()).toHaveDisplayValue('23,70');
  });

  test('reports null for invalid text, and shows the reason after a blur', async () => {
    renderWithProviders(<ControlledField component={AmountField} currency="JPY" />);
    await userEvent.type(getInput(), '12.5', { skipBlur: true });
    expect(onChange).toHaveBeenLastCalledWith(null);
    expect(screen.queryByRole('alert')).toBeNull();

    fireEvent(getInput(), 'blur');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('12.5');
  });

  test('parses the same text again when the currency changes', async () => {
    renderWithProviders(<ControlledField component={AmountField} currency="EUR" />);
    await userEvent.type(getInput(), '120');
    screen.rerender(<ControlledField component={AmountField} currency="JPY" />);
    expect(onChange).toHaveBeenLastCalledWith(120);
  });

  test('shows a value that the parent sets', () => {
    const renderField = (value) => (
      <AmountField label="Field" currency="EUR" value={value} onChange={onChange} />
    );
    renderWithProviders(renderField(1250));
    screen.rerender(renderField(990));
    expect(getInput()).toHaveDisplayValue('9.90');
    expect(onChange).not.toHaveBeenCalled();
  });

  test('negates the amount with the sign button', async () => {
    renderWithProviders(
      <ControlledField component={AmountField} currency="EUR" initialValue={500} allowNegative />,
    );
    await userEvent.press(screen.getByRole('button', { name: 'Change sign' }));
    expect(onChange).toHaveBeenLastCalledWith(-500);
  });
});

test('CurrencyField finds a currency by its localized name without accents', async () => {
  updateSettings({ language: 'es' });
  renderWithProviders(<ControlledField component={CurrencyField} initialValue="EUR" />);
  await userEvent.press(screen.getByRole('button', { name: 'Field: EUR · Euro' }));
  await userEvent.type(screen.getByLabelText('Buscar'), 'dolar neozel');
  await userEvent.press(screen.getByRole('radio', { name: /NZD/ }));
  expect(onChange).toHaveBeenLastCalledWith('NZD');
});

test('DateField reports the local calendar date from the platform picker', async () => {
  renderWithProviders(<ControlledField component={DateField} />);
  await userEvent.press(screen.getByRole('button', { name: 'Field: Choose' }));
  const pickerProps =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  act(() => pickerProps.onChange({ type: 'set' }, new Date(2027, 2, 31, 23, 30)));
  expect(onChange).toHaveBeenLastCalledWith('2027-03-31');
});

test('FormField translates the error code of the schema', async () => {
  function ProfileForm() {
    const { control, handleSubmit } = useForm({
      resolver: valibotResolver(profileChangesSchema),
      defaultValues: { displayName: '' },
    });
    return (
      <>
        <FormField control={control} name="displayName" label="Field" />
        <Button label="Save" onPress={handleSubmit(onChange)} />
      </>
    );
  }
  renderWithProviders(<ProfileForm />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a name/);
  expect(onChange).not.toHaveBeenCalled();
});
