// prettier-ignore
const LATIN_LETTERS: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', ѓ: 'g', е: 'e', ѐ: 'e', ж: 'z', з: 'z', ѕ: 'dz',
  и: 'i', ѝ: 'i', ј: 'j', к: 'k', л: 'l', љ: 'l', м: 'm', н: 'n', њ: 'n', о: 'o', п: 'p',
  р: 'r', с: 's', т: 't', ќ: 'k', у: 'u', ф: 'f', х: 'h', ц: 'c', ч: 'c', џ: 'dz', ш: 's',
};

/**
 * Maps Cyrillic and the ways of typing it in Latin letters to one form, so that "ќе", "kje" and
 * "će" agree, as do "што", "shto", "što" and "6to". `text` must be normalized.
 */
export function foldMacedonianSpelling(text: string): string {
  return text
    .replace(/[а-џ]/g, (letter) => LATIN_LETTERS[letter] ?? letter)
    .replace(/4(?=[a-z])/g, 'c')
    .replace(/6(?=[a-z])/g, 's')
    .replace(/y/g, 'j')
    .replace(/w/g, 'n')
    .replace(/([zcs])h/g, '$1')
    .replace(/([kgln])j/g, '$1')
    .replace(/[cq]/g, 'k');
}
