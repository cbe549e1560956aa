// These functions run in the page, so they can use nothing from their module.

/** Resolves when fonts have loaded and nothing has changed for a moment, or after a timeout. */
export async function waitForStableRendering(): Promise<void> {
  const idleDurationMs = 120;
  const deadline = performance.now() + 1500;
  let lastChangeTime = performance.now();
  const observer = new MutationObserver(() => (lastChangeTime = performance.now()));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  do {
    await new Promise(requestAnimationFrame);
    await document.fonts.ready;
  } while (performance.now() < Math.min(lastChangeTime + idleDurationMs, deadline));
  observer.disconnect();
}

/** Scales text as a phone does, each `Text` up to its `maxFontSizeMultiplier`. */
export function scaleText(fontScale: number): void {
  interface Fiber {
    return: Fiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  }

  // react-native-web does not pass these props to the DOM, so they are read from React's tree.
  function getMaxScale(fiber: Fiber | null): number {
    if (!fiber) return Infinity;
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    return fiber.memoizedProps?.maxFontSizeMultiplier || getMaxScale(fiber.return);
  }

  for (const element of document.querySelectorAll<HTMLElement>('[dir], input, textarea')) {
    const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
    const scale = Math.min(fontScale, getMaxScale(fiber));
    element.style.setProperty('text-size-adjust', `${scale * 100}%`);
  }
}
