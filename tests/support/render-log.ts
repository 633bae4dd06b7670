/**
 * Runs in the page before React loads. Through the React DevTools hook, it appends the text of each
 * component that renders to `window.renderedTexts`.
 */
export function installRenderLog() {
  const PERFORMED_WORK_FLAG = 1;
  window.renderedTexts = [];

  function getText(fiber) {
    if (fiber.stateNode instanceof Node) return fiber.stateNode.textContent;
    let text = '';
    for (let child = fiber.child; child; child = child.sibling) text += getText(child);
    return text;
  }

  function visitFiber(fiber) {
    if (fiber.flags & PERFORMED_WORK_FLAG) window.renderedTexts.push(getText(fiber));
    // React reuses the child list of a subtree that it skipped.
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visitFiber(child);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => visitFiber(root.current),
  };
}

/** Returns the concatenated text of the components that render while `action` runs. */
export async function collectRenderedText(page, action) {
  await page.evaluate(() => (window.renderedTexts = []));
  await action();
  return page.evaluate(() => window.renderedTexts.join('\n'));
}
