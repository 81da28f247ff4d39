/** These functions run inside the page, so each may use nothing outside its own body. */

/** Lists the top screen's or modal's text that is cut off, overlaps or breaks inside a word. */
export function findTextFaults(): string[] {
  const TOLERANCE = 1.5;
  const WORD_PATTERN = /[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Arabic}\p{sc=Tamil}]{2,}/gu;
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const lines: { text: string; box: DOMRect; block: Element; layer: Element }[] = [];
  const faults = new Set<string>();

  function listLineBoxes(node: Node, start: number, end: number) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > TOLERANCE);
  }

  function listAncestors(element: Element | null): Element[] {
    return element && element !== root ? [element, ...listAncestors(element.parentElement)] : [];
  }

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent ?? '';
    const parent = node.parentElement;
    if (!/[\p{L}\p{N}]/u.test(text) || !parent?.checkVisibility({ opacityProperty: true }))
      continue;
    const ancestors = listAncestors(parent).map((element) => ({
      element,
      style: getComputedStyle(element),
      box: element.getBoundingClientRect(),
    }));
    const isCoveredScreen = ancestors.some(
      ({ element, box }) => element.ariaHidden === 'true' && box.height > innerHeight / 2,
    );
    const blocks = ancestors.filter(({ style }) => !/^(inline|contents)$/.test(style.display));
    const [block] = blocks;
    // Text with a line limit ends in an ellipsis by design.
    if (isCoveredScreen || !block || block.style.textOverflow === 'ellipsis') continue;

    const scrollerIndex = blocks.findIndex(({ style }) => /auto|scroll/.test(style.overflow));
    const fixedBlocks = scrollerIndex < 0 ? blocks : blocks.slice(0, scrollerIndex);
    const layer = blocks.find(
      ({ style }, index) => style.position === 'absolute' || index === scrollerIndex,
    );
    for (const { 0: word, index } of text.matchAll(/\S+/g)) {
      for (const box of listLineBoxes(node, index, index + word.length)) {
        const centerY = box.top + box.height / 2;
        const isCutOff = fixedBlocks.some(
          ({ box: outer }) =>
            box.left < outer.left - TOLERANCE ||
            box.right > outer.right + TOLERANCE ||
            centerY < outer.top ||
            centerY > outer.bottom,
        );
        if (isCutOff) faults.add(`cut off: ${text}`);
        lines.push({ text, box, block: block.element, layer: layer?.element ?? root });
      }
    }
    for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
      const tops = listLineBoxes(node, index, index + word.length).map(({ top }) => top);
      if (Math.max(...tops) - Math.min(...tops) > 8) faults.add(`broken word: ${word}`);
    }
  }

  for (const [index, first] of lines.entries()) {
    const overlappingLine = lines.find(
      ({ box, block, layer }, otherIndex) =>
        otherIndex > index &&
        block !== first.block &&
        layer === first.layer &&
        Math.min(box.right, first.box.right) - Math.max(box.left, first.box.left) > TOLERANCE &&
        Math.min(box.bottom, first.box.bottom) - Math.max(box.top, first.box.top) >
          0.6 * Math.min(box.height, first.box.height),
    );
    if (overlappingLine) faults.add(`overlap: ${first.text} / ${overlappingLine.text}`);
  }
  return [...faults];
}

/** Lists the labels of controls that are smaller than 44 pt. */
export function findTargetFaults(): string[] {
  const selector = '[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  return [...document.querySelectorAll(selector)]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return control.checkVisibility() && Math.round(Math.min(width, height)) < 44;
    })
    .map((control) => `small target: ${control.ariaLabel}`);
}
