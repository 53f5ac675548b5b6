import type {TextProps} from 'react-native';

import {isSwitchOn} from './switches';

const LARGE_FONT_SCALE = 2;
const SHRINK_FACTOR = 0.94;
const TEXT_SELECTOR = '[dir="auto"]';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

interface SizeRecord {
  authoredSize: number;
  appliedSize: string;
}

const sizeRecords = new WeakMap<HTMLElement, SizeRecord>();

/** react-native-web drops the scaling props from the DOM, so they are read from the React tree. */
function getTextProps(element: HTMLElement): TextProps {
  const fiberEntry = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  );
  let fiber: Fiber | null = fiberEntry?.[1] ?? null;
  while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps ?? {};
}

function getAuthoredSize(element: HTMLElement): number {
  const record = sizeRecords.get(element);
  return record?.appliedSize === element.style.fontSize
    ? record.authoredSize
    : parseFloat(getComputedStyle(element).fontSize);
}

function applySize(
  element: HTMLElement,
  authoredSize: number,
  size: number,
): void {
  element.style.fontSize = `${size}px`;
  sizeRecords.set(element, {authoredSize, appliedSize: element.style.fontSize});
}

function getFontScale({
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: TextProps): number {
  return allowFontScaling && isSwitchOn('largeText')
    ? (maxFontSizeMultiplier ?? LARGE_FONT_SCALE)
    : 1;
}

function isOverflowing(element: HTMLElement): boolean {
  const range = document.createRange();
  range.selectNodeContents(element);
  return (
    range.getBoundingClientRect().width >
      element.getBoundingClientRect().width + 0.01 ||
    element.scrollHeight > element.clientHeight + 2
  );
}

/** Every element gets its full size before any is measured, since neighbours share a row. */
function sizeTexts(elements: readonly HTMLElement[]): void {
  const texts = elements.map(element => {
    const props = getTextProps(element);
    const authoredSize = getAuthoredSize(element);
    const size = authoredSize * getFontScale(props);
    const minSize = props.adjustsFontSizeToFit
      ? authoredSize * (props.minimumFontScale ?? 0)
      : size;
    return {element, authoredSize, size, minSize};
  });

  let pendingTexts = texts;
  while (pendingTexts.length > 0) {
    pendingTexts.forEach(({element, authoredSize, size}) =>
      applySize(element, authoredSize, size),
    );
    pendingTexts = pendingTexts
      .map(text => ({...text, size: text.size * SHRINK_FACTOR}))
      .filter(
        ({element, size, minSize}) => size >= minSize && isOverflowing(element),
      );
  }
}

/** Stands in for the system font size and `adjustsFontSizeToFit`, which browsers lack. */
export function emulateNativeText(): void {
  const changedNodes = new Set<Element>();

  function sizeChangedTexts(): void {
    const elements = [...changedNodes].flatMap(node => [
      ...node.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
    ]);
    changedNodes.clear();
    sizeTexts(
      [...new Set(elements)].filter(element => element.clientWidth > 0),
    );
  }

  function scheduleSizing(node: Element | null | undefined): void {
    if (node && changedNodes.size === 0) {
      requestAnimationFrame(sizeChangedTexts);
    }
    if (node) {
      changedNodes.add(node);
    }
  }

  new MutationObserver(mutations => {
    for (const {type, target} of mutations) {
      scheduleSizing(
        type === 'characterData'
          ? target.parentElement?.parentElement
          : (target as Element),
      );
    }
  }).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-hidden'],
  });
  document.fonts.addEventListener('loadingdone', () =>
    scheduleSizing(document.body),
  );
  window.addEventListener('resize', () => scheduleSizing(document.body));
}
