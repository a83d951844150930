interface TextSegment {
  text: string;
  isLink: boolean;
}

/** An http(s) address, without the punctuation of the sentence around it. Paired parentheses belong to it. */
const LINK_PATTERN =
  /(https?:\/\/(?:[^\s<>"()]|\([^\s<>"()]*\))*(?:[^\s<>"().,;:!?'’”“»\]]|\([^\s<>"()]*\)))/i;

/** Splits plain text into links and the text between them. */
export function splitLinks(text: string): TextSegment[] {
  // `split` puts each captured match at an odd index.
  return text
    .split(LINK_PATTERN)
    .map((segment, index) => ({ text: segment, isLink: index % 2 === 1 }))
    .filter(segment => segment.text !== '');
}
