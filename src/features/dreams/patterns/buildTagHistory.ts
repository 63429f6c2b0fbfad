import type { Tag } from '@/navigation/routes/dreams';
import type { TaggedDream } from '@/storage/loadTaggedDreams';
import type { CalendarDate } from '@/types/entities';
import { parseCalendarDate } from '@/utils/dates';

import { countTags, type TagCount } from '../tags/countTags';
import { getAssociation, hasTag, isSameName } from '../tags/tagNames';

const MAX_RELATED_TAG_COUNT = 6;
const MONTHS_PER_YEAR = 12;

export interface YearCounts {
  year: number;
  /** The number of dreams in each month, January first. */
  monthlyCounts: number[];
}

export interface DatedAssociation {
  dreamId: string;
  dreamDate: CalendarDate;
  text: string;
}

export interface TagHistory {
  dreamIds: string[];
  /** The years in which the tag occurs, oldest first. */
  years: YearCounts[];
  /** The tags that share the most dreams with it. */
  relatedTags: Record<Tag['kind'], TagCount[]>;
  /** Oldest first. A theme has none. */
  associations: DatedAssociation[];
}

/** `allDreams` must be sorted newest first. */
export function buildTagHistory(allDreams: TaggedDream[], tag: Tag): TagHistory {
  const dreams = allDreams.filter((dream) => hasTag(dream, tag));
  return {
    dreamIds: dreams.map(({ id }) => id),
    years: countDreamsByMonth(dreams).reverse(),
    relatedTags: {
      images: findRelatedTags(dreams, tag, 'images'),
      themes: findRelatedTags(dreams, tag, 'themes'),
    },
    associations: tag.kind === 'images' ? listAssociations(dreams, tag.name).reverse() : [],
  };
}

function countDreamsByMonth(dreams: TaggedDream[]): YearCounts[] {
  const dates = dreams.map(({ dreamDate }) => parseCalendarDate(dreamDate));
  const years = new Set(dates.map((date) => date.getFullYear()));
  return [...years].map((year) => {
    const datesInYear = dates.filter((date) => date.getFullYear() === year);
    const monthlyCounts = Array.from(
      { length: MONTHS_PER_YEAR },
      (_, monthIndex) => datesInYear.filter((date) => date.getMonth() === monthIndex).length,
    );
    return { year, monthlyCounts };
  });
}

function findRelatedTags(dreams: TaggedDream[], tag: Tag, kind: Tag['kind']): TagCount[] {
  return countTags(dreams, kind)
    .filter(({ name }) => kind !== tag.kind || !isSameName(name, tag.name))
    .slice(0, MAX_RELATED_TAG_COUNT);
}

function listAssociations(dreams: TaggedDream[], image: string): DatedAssociation[] {
  return dreams
    .map((dream) => ({
      dreamId: dream.id,
      dreamDate: dream.dreamDate,
      text: getAssociation(dream, image),
    }))
    .filter(({ text }) => text !== '');
}
