import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps;
}

/** react-native-web drops the scaling props, so they are read from the element's components. */
function getMaxFontScale(element: HTMLElement): number {
  const hostEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  let fiber: Fiber | null = hostEntry?.[1].return;
  while (fiber && typeof fiber.type !== 'string') {
    const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps;
    if (!allowFontScaling) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return Infinity;
}

function refreshDimensions(): void {
  visualViewport?.dispatchEvent(new Event('resize'));
}

/** Scales text as a phone's system setting does. Call it at most once for each phone. */
export function simulateFontScale(fontScale: number, shutdownSignal: AbortSignal): void {
  const scaledFontSizes = new WeakMap<HTMLElement, string>();

  function scaleTexts(): void {
    for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
      if (scaledFontSizes.get(element) === element.style.fontSize) continue;
      const scale = Math.min(fontScale, getMaxFontScale(element));
      for (const property of ['fontSize', 'lineHeight'] as const) {
        element.style[property] &&= `${parseFloat(element.style[property]) * scale}px`;
      }
      scaledFontSizes.set(element, element.style.fontSize);
    }
  }

  scaleTexts();
  const observer = new MutationObserver(scaleTexts);
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
  const subscription = Dimensions.addEventListener('change', ({ window }) =>
    Object.assign(window, { fontScale }),
  );
  refreshDimensions();

  shutdownSignal.addEventListener('abort', () => {
    observer.disconnect();
    subscription.remove();
    refreshDimensions();
  });
}
