// Soft hyphens, joiners, direction marks and blank fillers, which come along when text is copied from a chat or a contact.
const INVISIBLE =
  /[\u00ad\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0]|\u034f|[\ufe00-\ufe0f]/g;

export function withoutInvisible(text: string): string {
  return text.replace(INVISIBLE, '');
}
