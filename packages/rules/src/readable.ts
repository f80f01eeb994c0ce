/**
 * At most `length` characters that can be sent and stored: no control characters but line breaks
 * and tabs, and no half of an emoji, which cutting to a length can leave behind.
 */
export function readable(text: string, length: number): string {
  return text
    .replace(/[^\P{Cc}\t\n]|[\u200b\ufeff]/gu, "")
    .trim()
    .slice(0, length)
    .replace(/\p{Cs}/gu, "")
    .trim();
}
