import { buildDream } from '@dev/factories';

import { applyInterpretation } from '../interpretation/applyInterpretation';

const response = {
  interpretation: 'A reading.',
  images: ['water', 'house'],
  themes: [],
  safetyFlag: false,
};

it('prefers the user’s spelling of a tag that the AI also returns', () => {
  const dream = buildDream({ images: ['Water'], userTags: { images: ['Water'], themes: [] } });

  expect(applyInterpretation(dream, dream, response).images).toEqual(['Water', 'house']);
});

it.each([
  [{ narrative: 'The water drained away.' }, true],
  [{ associations: { water: 'Crying' } }, true],
  [{ title: 'The spring', mood: 5 }, false],
])(
  'after the edit %j during the request, sets isInterpretationOutdated to %s',
  (edit, expected) => {
    const sentDream = buildDream({ isInterpretationOutdated: true });

    const changes = applyInterpretation({ ...sentDream, ...edit }, sentDream, response);

    expect(changes.isInterpretationOutdated).toBe(expected);
  },
);
