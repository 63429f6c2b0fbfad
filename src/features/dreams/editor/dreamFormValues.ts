import { z } from 'zod/v3';

import type { DreamContent } from '@/storage/saveDreamContent';
import type { CalendarDate } from '@/types/entities';
import { collapseWhitespace } from '@/utils/normalizeText';

import { DEFAULT_MOOD, MOODS } from '../moods';

// The shape only. A draft may exceed any limit, because its text is never cut.
const formValuesSchema = z.object({
  narrative: z.string(),
  title: z.string(),
  dreamDate: z.string().date(),
  mood: z.number().refine((mood) => MOODS.includes(mood)),
  associations: z.array(z.object({ image: z.string(), text: z.string() })),
});

export type DreamFormValues = z.infer<typeof formValuesSchema>;

export function createEmptyFormValues(dreamDate: CalendarDate): DreamFormValues {
  return { narrative: '', title: '', dreamDate, mood: DEFAULT_MOOD, associations: [] };
}

export function toFormValues({
  narrative,
  title,
  dreamDate,
  mood,
  associations,
}: DreamContent): DreamFormValues {
  const rows = Object.entries(associations).map(([image, text]) => ({ image, text }));
  return { narrative, title, dreamDate, mood, associations: rows };
}

/** `values` must be valid: a row without an image is blank, and no image occurs twice. */
export function toDreamContent(values: DreamFormValues): DreamContent {
  const associationEntries = values.associations
    .map(({ image, text }) => [collapseWhitespace(image), text.trim()])
    .filter(([image]) => image !== '');
  return {
    ...values,
    narrative: values.narrative.trim(),
    title: collapseWhitespace(values.title),
    associations: Object.fromEntries(associationEntries),
  };
}

/** Returns a draft's body, which is empty if `values` has no text or equals `savedValues`. */
export function serializeDraft(values: DreamFormValues, savedValues: DreamFormValues): string {
  const associations = values.associations.filter(
    ({ image, text }) => `${image}${text}`.trim() !== '',
  );
  const hasText = `${values.narrative}${values.title}`.trim() !== '' || associations.length > 0;
  const body = JSON.stringify({ ...values, associations });
  return hasText && body !== JSON.stringify(savedValues) ? body : '';
}

/** Returns null if `body` is empty, or malformed, as one from an edited backup can be. */
export function parseDraft(body: string): DreamFormValues | null {
  try {
    return formValuesSchema.parse(JSON.parse(body));
  } catch {
    return null;
  }
}
