// Only ASCII, because Thai and Chinese put no space between a link and the next word. A link ends
// before the sentence's punctuation, and includes a bracket only as part of a pair.
const LINK_PATTERN =
  /(\b(?:https?:\/\/|www\.)(?:[\w#$%&+/=@~.,:;!?'*-]|\([\w%.,-]*\))*(?:[\w#$%&+/=@~-]|\([\w%.,-]*\)))/i;

interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

/** Android matches a scheme only in lower case, and a keyboard capitalises the first letter. */
function buildUrl(link: string): string {
  if (/^www/i.test(link)) return `https://${link}`;
  return link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}

export function splitTextAtLinks(text: string): TextSegment[] {
  // `split` puts the captured links at the odd indexes.
  return text
    .split(LINK_PATTERN)
    .map((part, index) => ({ text: part, url: index % 2 === 1 ? buildUrl(part) : null }));
}

export function listLinkUrls(text: string): string[] {
  return [...new Set(splitTextAtLinks(text).flatMap(({ url }) => url ?? []))];
}
