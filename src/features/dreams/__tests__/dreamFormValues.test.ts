import {
  createEmptyFormValues,
  parseDraft,
  serializeDraft,
  toDreamContent,
} from '../editor/dreamFormValues';

const emptyValues = createEmptyFormValues('2026-03-15');

it('keeps invalid values in a draft', () => {
  const associations = [
    { image: 'heron', text: 'My grandfather' },
    { image: 'heron', text: 'Patience' },
    { image: '', text: 'Cold feet' },
  ];
  const values = { ...emptyValues, title: 'a'.repeat(81), associations };

  expect(parseDraft(serializeDraft(values, emptyValues))).toEqual(values);
});

it('makes no draft of values without text', () => {
  const values = { ...emptyValues, mood: 5, associations: [{ image: ' ', text: '' }] };

  expect(serializeDraft(values, emptyValues)).toBe('');
});

it.each(['', '{', '{"narrative":7}'])('ignores the draft body %j', (body) => {
  expect(parseDraft(body)).toBeNull();
});

it('saves no blank association row', () => {
  const values = { ...emptyValues, associations: [{ image: ' ', text: '' }] };

  expect(toDreamContent(values).associations).toEqual({});
});
