/** Locates an amount by its accessibility label, such as `Expected cash: Rp150.000`. */
export function getAmount(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}
