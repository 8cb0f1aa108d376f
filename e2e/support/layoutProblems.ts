/** Runs in the browser, so it uses nothing outside its body. Returns one sentence per faulty text on the screen. */
export function listLayoutProblems(): string[] {
  const placeholderPattern = /{{|\$t\(|\bundefined\b|\bNaN\b|\[object |^[a-z]\w+(\.[a-z]\w+){2,}$/;
  // Email addresses and receipt numbers may break anywhere.
  const wordPattern = /(?<![\p{L}\d]|[@.]\S*)\p{L}{2,}(?![\p{L}\d]|\S*@)/gu;

  function listLineBoxes(node: Text, startIndex: number, endIndex: number): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, startIndex);
    range.setEnd(node, endIndex);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function isClipped(element: Element, box: DOMRect): boolean {
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(ancestor);
      if (overflowX === "auto" || overflowX === "scroll" || textOverflow === "ellipsis") return false;
      const { left, right } = ancestor.getBoundingClientRect();
      if (overflowX === "hidden" && (box.left < left - 1 || box.right > right + 1)) return true;
    }
    return false;
  }

  const problems: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const { data: text, parentElement } = node;
    if (!parentElement?.checkVisibility({ opacityProperty: true }) || parentElement.closest("svg")) continue;
    if (placeholderPattern.test(text)) problems.push(`placeholder in "${text}"`);
    if (listLineBoxes(node, 0, text.trimEnd().length).some((box) => isClipped(parentElement, box)))
      problems.push(`clipped text "${text}"`);
    for (const { 0: word, index } of text.matchAll(wordPattern)) {
      const lineTops = new Set(listLineBoxes(node, index, index + word.length).map(({ top }) => top));
      if (lineTops.size > 1) problems.push(`line break inside "${word}"`);
    }
  }
  return problems;
}
