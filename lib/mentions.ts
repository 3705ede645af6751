/** A mention is "@" and a colleague's label in plain text, so a draft needs nothing but its text. */

interface Person {
  id: string;
  name: string;
  email: string;
}

export interface TextPart {
  text: string;
  isMention: boolean;
}

/** The text from "@" to the caret. */
export interface MentionQuery {
  start: number;
  end: number;
  search: string;
}

const escapeRegExp = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

const normalizeName = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The name, followed by the address when two colleagues share it. */
export function getMentionLabel(person: Person, colleagues: Person[]): string {
  const isShared = colleagues.some(({ id, name }) => name === person.name && id !== person.id);
  return isShared ? `${person.name} (${person.email})` : person.name;
}

/** Prefers the longest label, so that "@Ann Lee" is not also a mention of "Ann". */
export function splitAtMentions(text: string, labels: string[]): TextPart[] {
  if (labels.length === 0) return [{ text, isMention: false }];
  const alternatives = [...labels].sort((a, b) => b.length - a.length).map(escapeRegExp);
  const pattern = new RegExp(
    `(?<![\\p{L}\\p{N}])(@(?:${alternatives.join('|')}))(?![\\p{L}\\p{N}])`,
    'iu',
  );
  return text.split(pattern).map((part, index) => ({ text: part, isMention: index % 2 === 1 }));
}

export function findMentionedIds(text: string, colleagues: Person[]): string[] {
  const labels = colleagues.map((person) => getMentionLabel(person, colleagues));
  const mentions = splitAtMentions(text, labels)
    .filter((part) => part.isMention)
    .map((part) => part.text.toLowerCase());
  return colleagues
    .filter((_, index) => mentions.includes(`@${labels[index]}`.toLowerCase()))
    .map((person) => person.id);
}

/** An "@" inside a word, as in an email address, starts no mention. */
export function findMentionQuery(text: string, caretIndex: number): MentionQuery | undefined {
  const search = /(?:^|[\s(])@([^@\n]*)$/.exec(text.slice(0, caretIndex))?.[1];
  if (search === undefined || search.startsWith(' ')) return undefined;
  return { start: caretIndex - search.length - 1, end: caretIndex, search };
}

/** Matches from the start of any word of a name, ignoring case and accents. */
export function filterByName<Item extends Person>(people: Item[], search: string): Item[] {
  const prefix = ` ${normalizeName(search)}`;
  return people.filter(({ name }) => ` ${normalizeName(name)}`.includes(prefix));
}

export function insertMention(text: string, query: MentionQuery, label: string): string {
  return `${text.slice(0, query.start)}@${label} ${text.slice(query.end).replace(/^ /, '')}`;
}
