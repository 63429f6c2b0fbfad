import type { Account, Locale } from './api';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Settings of the phone, as opposed to those of one journal. */
export interface Preferences {
  theme: ThemePreference;
  /** Null until the user confirms a language; the device's language applies until then. */
  locale: Locale | null;
  /** An ISO 3166 region code. Null until the user confirms one. */
  crisisRegion: string | null;
  hasPassedAgeGate: boolean;
  /** The year entered at the age gate. Sign-in clears it, so that no other account inherits it. */
  birthYear: number | null;
  /** Decides which journal opens. Only sign-out and account deletion clear it. */
  activeJournalId: string | null;
  /** The last account record received from the server, for use offline. */
  account: Account | null;
}
