import axe from "axe-core"

/** Runs in the page. */
async function runAxe(options) {
  const topLayer =
    document.querySelector("[role=dialog]") ?? document.getElementById("root")
  const { violations } = await window.axe.run(
    { include: [topLayer], exclude: [".system-ui"] },
    {
      ...options,
      resultTypes: ["violations"],
      selectors: false,
      preload: false,
    }
  )
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`
      )
    )
}

/** Resolves with one message for each serious or critical finding. `options` are those of `axe.run`. */
export async function findAxeViolations(page, options = {}) {
  if (!(await page.evaluate(() => "axe" in window))) {
    await page.addScriptTag({ content: axe.source })
  }
  return page.evaluate(runAxe, options)
}
