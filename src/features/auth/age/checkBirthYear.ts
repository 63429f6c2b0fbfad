const MIN_AGE_YEARS = 18;
const MIN_BIRTH_YEAR = 1900;

/** Classifies the typed `text`. An impossible year is a typing error, not a reason to block. */
export function checkBirthYear(
  text: string,
  currentYear: number,
): 'adult' | 'underage' | 'invalid' {
  const birthYear = Number(text);
  if (!/^\d{4}$/.test(text.trim()) || birthYear < MIN_BIRTH_YEAR || birthYear > currentYear) {
    return 'invalid';
  }
  return currentYear - birthYear >= MIN_AGE_YEARS ? 'adult' : 'underage';
}
