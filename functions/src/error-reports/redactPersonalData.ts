/** Applied in order. Each key becomes the placeholder for its matches. */
const PATTERNS = {
  token: /\beyJ[\w.-]{20,}/g,
  query: /(?<=\?)[\w%-]{1,64}=[^\s:)"']*/g,
  email: /[^\s@<>()"=]{1,64}@[\w.-]{1,253}\.[a-z]{2,}\b(?!:\d)/gi,
  phone: /(?:\+|(?<![\w:.-])0)\d(?:[ ()-]{0,2}\d){8,13}\b/g,
  postcode: /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}\b/gi,
};

/** Replaces ID tokens, URL queries, email addresses, phone numbers and UK postcodes in `text`. */
export function redactPersonalData(text: string): string {
  return Object.entries(PATTERNS).reduce(
    (redactedText, [name, pattern]) => redactedText.replace(pattern, `[${name}]`),
    text,
  );
}
