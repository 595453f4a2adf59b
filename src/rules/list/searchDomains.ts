import type { Domain } from '../../types/domain';
import { isAscii } from '../../utils/isAscii';
import { getAsciiName, getUnicodeName } from '../domainName';

interface SearchIndex {
  domains: Domain[];
  /** The searchable text of the domain at the same index. */
  texts: string[];
}

// Records are immutable, so a record's text outlives re-sorting and other records' edits.
const textCache = new WeakMap<Domain, string>();

// Hermes delegates `normalize` to the platform, and ASCII does not need it.
const normalizeText = (text: string): string =>
  isAscii(text) ? text.toLowerCase() : text.toLowerCase().normalize();

const getSearchText = (domain: Domain): string => {
  let text = textCache.get(domain);
  if (text === undefined) {
    const unicodeName = getUnicodeName(domain.name);
    const asciiName = getAsciiName(domain.name);
    const names =
      unicodeName === asciiName ? asciiName : `${unicodeName}\n${asciiName}`;
    // A query is one line, so it cannot match across two fields.
    text = normalizeText(
      `${names}\n${domain.registrar ?? ''}\n${domain.tags.join('\n')}`,
    );
    textCache.set(domain, text);
  }
  return text;
};

export const createSearchIndex = (domains: Domain[]): SearchIndex => ({
  domains,
  texts: domains.map(getSearchText),
});

/** Matches a substring of the name (either form), registrar or a tag, in index order. */
export const searchDomains = (
  { domains, texts }: SearchIndex,
  query: string,
): Domain[] => {
  const substring = normalizeText(query);
  return domains.filter((_, index) => texts[index].includes(substring));
};
