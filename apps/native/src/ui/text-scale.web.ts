// A browser's text size setting moves the root font size, and React Native's font scale stays 1.
const SCALE = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useTextScale(): number {
  return SCALE;
}
