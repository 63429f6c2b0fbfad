import { screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

import { findSharedFiles } from '../support/backupSteps';
import { setNetworkConnected } from '../support/deviceState';
import { NARRATIVE_LABEL, renderDreamList } from '../support/dreamSteps';
import { enterText, openTab, pressButton } from '../support/interactions';

it('acceptance 11: a dream written in airplane mode is in the shared zip as Markdown', async () => {
  const { dependencies } = await renderDreamList();
  setNetworkConnected(false);
  jest.spyOn(axios, 'request').mockRejectedValue(new AxiosError('Network Error'));

  await pressButton('Record a dream');
  await enterText(NARRATIVE_LABEL, 'A fox waited at the gate.');
  await enterText('Title (optional)', 'The fox');
  await pressButton('Save dream');
  await screen.findByText('Interpretation');
  await pressButton('Back');
  await openTab('Settings');
  await pressButton('Export your journal');

  expect(Object.entries(await findSharedFiles(dependencies))).toContainEqual([
    expect.stringMatching(/^dreams\/.* The fox\.md$/),
    expect.stringContaining('A fox waited at the gate.'),
  ]);
});
