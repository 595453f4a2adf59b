import truncate from 'lodash/truncate';

const MAX_EXCERPT_LENGTH = 60;

/** Shortens text from a file to one line for display. */
export const formatExcerpt = (text: string): string => {
  // Sliced first, because `truncate` scans its whole input for Unicode symbols.
  const start = text.trim().slice(0, 4 * MAX_EXCERPT_LENGTH);
  return truncate(start.replace(/\s+/g, ' '), { length: MAX_EXCERPT_LENGTH });
};
