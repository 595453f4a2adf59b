/** Resolves after the next frame, so that a spinner appears before blocking work starts. */
export const waitForPaint = (): Promise<void> =>
  new Promise(resolve => {
    requestAnimationFrame(() => setTimeout(resolve, 0));
  });
