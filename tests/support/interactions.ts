import { fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits for an enabled control and presses it. */
export async function pressControl(role: string, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function openTab(name: Name) {
  return pressControl('tab', name);
}

/** Waits for the input with `label` and replaces its text. */
export async function enterText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
