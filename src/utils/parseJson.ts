/** Returns undefined for absent or malformed `text`. */
export const parseJson = (text = ''): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};
