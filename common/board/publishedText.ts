const MAX_TEXT_BYTES = 256;
const MAX_BYTES_PER_CODE_UNIT = 3;

// Hermes has no Intl.Segmenter. A character is a flag, or a code point with the marks, skin tones,
// tags and joined emoji that follow it.
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.?)*/gu;
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

const textEncoder = new TextEncoder();

/** Returns `text` as one line of at most 256 UTF-8 bytes, cut between characters. */
export function sanitizeText(text: string | null | undefined): string {
  const line = (text ?? '')
    // An unpaired surrogate has no UTF-8 encoding and stalls a Firestore write.
    .replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : ''))
    .replace(/\s+/g, ' ')
    .trim();
  if (line.length * MAX_BYTES_PER_CODE_UNIT <= MAX_TEXT_BYTES) return line;

  let byteCount = 0;
  for (const match of line.matchAll(CHARACTER_PATTERN)) {
    byteCount += textEncoder.encode(match[0]).length;
    if (byteCount > MAX_TEXT_BYTES) return line.slice(0, match.index).trimEnd();
  }
  return line;
}
