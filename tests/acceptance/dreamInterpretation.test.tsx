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

  const bars = await screen.findAllByRole('button', { name: /: 1 dream$/ });
  const [dream] = await listStoredDreams(app);
  expect(dream).toMatchObject({
    interpretation: expect.stringContaining('My grandfather'),
    images: ['heron', 'stairs'],
    themes: [expect.any(String), expect.any(String)],
  });
  expect(bars.map((bar) => bar.props.accessibilityLabel)).toEqual(
    [...dream!.images, ...dream!.themes].map((name) => `${name}: 1 dream`),
  );
});
