import { screen } from '@testing-library/react-native';

import {
  addAssociation,
  INTERPRETATION_TEXT,
  listStoredDreams,
  NARRATIVE_LABEL,
  renderDreamEditor,
} from '../support/dreamSteps';
import { enterText, pressButton } from '../support/interactions';

it('acceptance 6: an interpreted dream is saved with its tags and appears in Patterns', async () => {
  const app = await renderDreamEditor();
  await enterText(NARRATIVE_LABEL, 'A heron stood on the stairs.');
  await addAssociation(1, 'heron', 'My grandfather');
  await addAssociation(2, 'stairs', 'Listening to the adults');
  await pressButton('Save dream');

  await pressButton('Interpret');
  await screen.findByText(INTERPRETATION_TEXT);
  await pressButton('Back');
  await pressButton('Patterns');

  expect(await screen.findByRole('button', { name: 'heron: 1 dream' })).toBeOnTheScreen();
  expect(await listStoredDreams(app)).toMatchObject([
    {
      interpretation: expect.stringContaining('My grandfather'),
      images: ['heron', 'stairs'],
      themes: [expect.any(String), expect.any(String)],
    },
  ]);
});
