/** Runs `callback` after the next frame is painted, so that it does not delay it. Returns a function that cancels it. */
export function runAfterFrame(callback: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const frameId = requestAnimationFrame(() => {
    timeoutId = setTimeout(callback);
  });
  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timeoutId);
  };
}
