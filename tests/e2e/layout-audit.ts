/** Runs in the page. Lists touch targets under 48 points, and text that is clipped or split in a word. */
export function findLayoutDefects() {
  const defects = [];
  const targetSelector = "[role=button], [role=radio], [role=tab], [role=switch], input";

  for (const target of document.querySelectorAll(targetSelector)) {
    if (target.checkVisibility() && Math.min(target.offsetWidth, target.offsetHeight) < 48) {
      defects.push(`Touch target under 48 points: ${target.ariaLabel ?? target.textContent}`);
    }
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!element.checkVisibility() || getComputedStyle(element).textOverflow === "ellipsis") {
      continue;
    }
    const parentBox = element.parentElement.getBoundingClientRect();
    // Longer words occur only in profile names, which may wrap anywhere.
    for (const match of node.data.matchAll(/\b\w{1,20}\b/g)) {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const { left, right } = range.getBoundingClientRect();
      if (range.getClientRects().length > 1) {
        defects.push(`Word split across lines: ${match[0]}`);
      } else if (left < parentBox.left - 1 || right > parentBox.right + 1) {
        defects.push(`Word outside its container: ${match[0]}`);
      }
    }
    if (element instanceof HTMLElement && element.scrollHeight > element.clientHeight * 1.25) {
      defects.push(`Text taller than its box: ${node.data}`);
    }
  }
  return defects;
}
