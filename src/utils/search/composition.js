/** Longer than the pause between two keystrokes of one Hangul syllable. */
export const COMPOSITION_DELAY_MS = 600;

/**
 * Tells whether the next keystroke may still change the last character. Typing
 * 예산 passes through 옛 and 예사, which must not flash "No matches".
 */
export function mayBeComposing(query) {
  return /[ㄱ-ㆍ가-힣]$/.test(query);
}
