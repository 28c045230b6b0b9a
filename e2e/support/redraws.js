/**
 * Notes the elements of every card but `name`, and gives the function that counts those drawn again
 * since. React gives an element new props whenever it draws that element.
 */
export async function watchOtherCards(page, name) {
  const others = page.locator(`[role=group]:not([aria-label="${name}"]) *`);
  await others.first().waitFor();
  await others.evaluateAll((elements) => {
    const key = Object.keys(elements[0]).find((it) => it.startsWith('__reactProps'));
    const drawn = elements.map((it) => it[key]);
    window.countRedrawn = () =>
      elements.filter((it, at) => !it.isConnected || it[key] !== drawn[at]).length;
  });
  return () => page.evaluate(() => window.countRedrawn());
}
