import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Presses the dropdown, date or time field whose accessible name is "label: value". */
async function openPicker(label: string): Promise<void> {
  const name = new RegExp(`^${label.replace(/[()]/g, '\\$&')}: `);
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Sets a date field to a value such as 2027-01-12, or a time field to one such as 18:30. */
export async function pickDateTime(label: string, value: string): Promise<void> {
  await openPicker(label);
  fireEvent.changeText(await screen.findByLabelText(`${label} picker`), value);
}

export async function selectOption(label: string, optionName: string): Promise<void> {
  await openPicker(label);
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}
