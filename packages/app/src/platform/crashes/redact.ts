const QUOTED_TEXT = /"[^"]*"/g;
// Contacts, amounts, ids and tokens all have a digit or an @, are very long, or are not in the program's own alphabet.
const PRIVATE_WORD = /[\d@]|[^ -~]|\S{22}/;

/** Keeps the words of an error message that the program wrote, and drops those that could have come from a user. */
export function redact(message: string): string {
  return message
    .replace(QUOTED_TEXT, '[hidden]')
    .replace(/\S+/g, (word) => (PRIVATE_WORD.test(word) ? '[hidden]' : word));
}
