const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;
const RIGHT_TO_LEFT_MARK = '\u200f';

export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

function isolateRightToLeft(text: string): string {
  return `\u2067${text}\u2069`;
}

/** Keeps `text` in the order of its own script, whichever direction the layout around it has. */
export function isolateText(text: string, isLayoutRightToLeft: boolean): string {
  if (!RIGHT_TO_LEFT_LETTER.test(text)) return isLayoutRightToLeft ? isolateLeftToRight(text) : text;
  // Without the mark, a number after the separator joins a Latin name before it.
  const separated = text.replaceAll(' · ', `${RIGHT_TO_LEFT_MARK} · `);
  return isLayoutRightToLeft ? separated : isolateRightToLeft(separated);
}
