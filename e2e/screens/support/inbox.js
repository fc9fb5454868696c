export function searchInbox(app, { office }, text) {
  return app.getControl("searchbox", office.inbox.search).fill(text)
}

export async function openRequest(app, labels, title) {
  await Promise.all([
    app.page.waitForResponse(/\/requests\?.*q=/),
    searchInbox(app, labels, title),
  ])
  await app.pressButton(title)
}
