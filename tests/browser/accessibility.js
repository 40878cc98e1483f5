import { source as axeSource } from 'axe-core';

async function faultsOnPage() {
  const { violations } = await window.axe.run();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));

  const controls =
    ':is([role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], input, textarea)';
  for (const control of document.querySelectorAll(`${controls}:not([inert] *)`)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 44) {
      faults.push(`small target: ${control.ariaLabel} is ${width} × ${height}`);
    }
  }
  return faults;
}

/** What axe holds to be serious on the screen, and each target under 44 pt. */
export async function findFaults(page) {
  await page.mouse.move(0, 0);
  await page.evaluate(axeSource);
  return page.evaluate(faultsOnPage);
}
