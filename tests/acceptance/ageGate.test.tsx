import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/renderApp';
import { submitBirthYear } from '@tests/support/authSteps';
import { freezeClock } from '@tests/support/clock';
import { pressButton } from '@tests/support/interactions';

it('acceptance 1: birth year 2012 on a fresh install is blocked, with no sign-in offered', async () => {
  freezeClock('2027-01-08T12:00:00Z');
  renderApp();
  await pressButton('Begin');

  await submitBirthYear('2012');

  expect(await screen.findByRole('heading', { name: 'Umbral is for adults' })).toBeOnTheScreen();
  const buttonLabels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(buttonLabels).toEqual(['Find help now', 'Correct the year']);
  expect(screen.queryByLabelText('Email', { includeHiddenElements: true })).toBeNull();
});
