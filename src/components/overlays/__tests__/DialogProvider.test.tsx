import { renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Keyboard, Text } from 'react-native';

import { DependenciesContext } from '@/contexts/DependenciesContext';
import { LocaleProvider } from '@/i18n';
import { createTestDependencies } from '@tests/support/createTestDependencies';
import { pressAndroidBack } from '@tests/support/deviceState';
import { pressButton } from '@tests/support/interactions';

import { Dialog } from '../Dialog';
import { DialogProvider, useDialogs } from '../DialogProvider';

const CONFIRMATION = { title: 'Delete it?', message: 'It is final.', confirmLabel: 'Delete' };

function Providers({ children }: PropsWithChildren) {
  return (
    <DependenciesContext value={createTestDependencies()}>
      <LocaleProvider preference="en">
        <DialogProvider>
          <Text>Screen content</Text>
          {children}
        </DialogProvider>
      </LocaleProvider>
    </DependenciesContext>
  );
}

function renderDialogs() {
  return renderHook(useDialogs, { wrapper: Providers }).result.current;
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation on %s with %s', async (buttonName, expected) => {
  const confirmation = renderDialogs().requestConfirmation(CONFIRMATION);

  await pressButton(buttonName);

  expect(await confirmation).toBe(expected);
});

it('declines a confirmation on Android back', async () => {
  const confirmation = renderDialogs().requestConfirmation(CONFIRMATION);
  await screen.findByText('Delete it?');

  pressAndroidBack();

  expect(await confirmation).toBe(false);
});

it('keeps Android back from the screen below a blocking dialog', async () => {
  void renderDialogs().showDialog(() => <Dialog title="Encrypting" />);
  await screen.findByText('Encrypting');

  const isHandled = pressAndroidBack();

  expect(isHandled).toBe(true);
  expect(screen.getByText('Encrypting')).toBeOnTheScreen();
});

it('dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  void renderDialogs().requestConfirmation(CONFIRMATION);
  await screen.findByText('Delete it?');

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('hides the screen from screen readers until the dialog closes', async () => {
  const dialogs = renderDialogs();
  const content = screen.getByText('Screen content');

  void dialogs.requestConfirmation(CONFIRMATION);
  await screen.findByText('Delete it?');
  expect(content).not.toBeVisible();

  await pressButton('Cancel');
  expect(content).toBeVisible();
});

describe('with two dialogs open', () => {
  async function openTwoDialogs() {
    const { requestConfirmation } = renderDialogs();
    void requestConfirmation({ ...CONFIRMATION, title: 'First' });
    void requestConfirmation({ ...CONFIRMATION, title: 'Second' });
    await screen.findByText('Second');
  }

  it('hides the first from screen readers', async () => {
    await openTwoDialogs();

    expect(screen.getByRole('heading')).toHaveTextContent('Second');
  });

  it('closes only the second on Android back', async () => {
    await openTwoDialogs();

    pressAndroidBack();

    expect(screen.getByRole('heading')).toHaveTextContent('First');
  });
});
