import {useEffect, useState} from 'react';

/** Longer than the interval of a double tap. */
const INPUT_DELAY_MS = 600;

/**
 * True for a moment after mounting and whenever `content` changes. Buttons are disabled then, so
 * that a tap meant for the previous content cannot act on its replacement.
 */
export function useInputDelay(content: unknown): boolean {
  const [settled, setSettled] = useState<{content: unknown}>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled({content}), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [content]);
  return settled === undefined || settled.content !== content;
}
