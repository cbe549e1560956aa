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

/**
 * Scales text as a phone does, each `Text` up to its `maxFontSizeMultiplier`. Until it is
 * disconnected, the returned observer scales new text too, before the app measures it.
 */
export function scaleText(fontScale: number): MutationObserver {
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

  function scaleElements() {
    for (const element of document.querySelectorAll<HTMLElement>('[dir], input, textarea')) {
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
      const scale = Math.min(fontScale, getMaxScale(fiber));
      element.style.setProperty('text-size-adjust', `${scale * 100}%`);
    }
  }

  scaleElements();
  const observer = new MutationObserver(scaleElements);
  observer.observe(document.body, { subtree: true, childList: true });
  return observer;
}

/** Describes each visible control that is narrower or shorter than `minSize`, unless it is inline. */
export function listSmallTargets(minSize: number): string[] {
  const roles = ['button', 'checkbox', 'link', 'radio', 'slider', 'tab'];
  const selectors = ['a', 'button', 'input', 'textarea', ...roles.map(role => `[role=${role}]`)];

  return [...document.querySelectorAll(selectors.join())].flatMap(control => {
    const isHidden = !control.checkVisibility() || control.closest('[aria-hidden=true]');
    // react-native-web sets `dir` on a `Text`.
    const isInline = control.parentElement?.closest('[dir=auto]');
    if (isHidden || isInline) return [];

    // The touch target of a `Switch` is the pressable behind the platform's own switch.
    const target =
      control.role === 'switch' ? control.parentElement?.previousElementSibling : control;
    const { offsetWidth, offsetHeight } = (target ?? control) as HTMLElement;
    if (offsetWidth >= minSize && offsetHeight >= minSize) return [];
    return `${control.ariaLabel ?? control.textContent}: ${offsetWidth} × ${offsetHeight}`;
  });
}

/** Drops the next statement that contains `sqlFragment`, so that it and all later ones stay pending. */
export function blockDatabase(sqlFragment: string): void {
  MessagePort.prototype.postMessage = new Proxy(MessagePort.prototype.postMessage, {
    apply(postMessage, port, parameters: unknown[]) {
      const [message] = parameters;
      const isBlocked = typeof message === 'string' && message.includes(sqlFragment);
      if (!isBlocked) Reflect.apply(postMessage, port, parameters);
    },
  });
}
