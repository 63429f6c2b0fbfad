import type { Locale } from '@/types/api';

import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as it from './locales/it';
import * as mk from './locales/mk';

export const translations: Record<Locale, typeof en> = { en, mk, it, es, de };

type Translation = string | { one: string; other: string };

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends Translation
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

/** A dotted path such as `common.back`. The first segment names a file in each locale directory. */
export type TranslationKey = KeyPath<typeof en>;
