import type { Localization, Translate } from '@/i18n';
import type { AssociationItem, AssociationSession } from '@/types/entities';

export function formatLatency(latencyMs: number, { t, locale }: Localization): string {
  const seconds = (latencyMs / 1000).toLocaleString(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  return t('associationTest.seconds', { seconds });
}

export function formatSessionTitle(
  { completed }: AssociationSession,
  flagCount: number,
  t: Translate,
): string {
  if (!completed) {
    return t('associationTest.history.unfinished');
  }
  return flagCount === 0
    ? t('associationTest.result.noFlags')
    : t('associationTest.result.flagCount', { count: flagCount });
}

/** A flagged word in the first person, as the text of a memory item or an opening message. */
export function describeFlaggedItem(
  { stimulus, response, flagReason, note }: AssociationItem,
  t: Translate,
): string {
  const summary = t(`associationTest.summary.${flagReason ?? 'slow'}`, { stimulus, response });
  return note === '' ? summary : `${summary} ${note}`;
}
