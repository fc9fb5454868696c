import { createRequest } from "../../server/test/support/requests"

/** Stores `requestCount` open requests, which the inbox lists from "Job 1." down. */
export async function seedInbox({ db }, customer, requestCount) {
  const { id } = await createRequest(customer, {
    title: `Job ${requestCount}.`,
  })
  const columns = `user_id, type, area, site_type, description, address_label, address_line, city,
    access_notes, search_text, customer_search_text, next_step, created_at, updated_at`
  await db.query(
    `WITH copies AS (
       INSERT INTO requests (title, ${columns})
       SELECT format('Job %s.', index), ${columns}
       FROM requests, generate_series($2::integer - 1, 1, -1) index WHERE id = $1 ORDER BY index DESC
       RETURNING id, user_id
     )
     INSERT INTO threads (request_id, customer_id) SELECT id, user_id FROM copies`,
    [id, requestCount]
  )
}

/** Fills the customer's support thread with read messages, from "Line 1." on. */
export async function seedChat({ db, clock }, customer, staff, messageCount) {
  const { id } = await customer.call("getSupportThread")
  await db.query(
    `WITH lines AS (
       INSERT INTO messages (thread_id, sequence, sender_id, client_id, text, sent_at)
       SELECT $1, sequence, CASE WHEN sequence % 3 = 0 THEN $2::uuid ELSE $3::uuid END, gen_random_uuid(),
         format('Line %s.%s', sequence, repeat(' The boiler is noisy again.', sequence % 4)),
         $5::timestamptz - ($4::integer - sequence) * interval '20 minutes'
       FROM generate_series(1, $4) sequence
     )
     UPDATE threads SET last_sequence = $4, notified_sequence = $4, customer_read_sequence = $4,
       staff_read_sequence = $4, last_message_at = $5
     WHERE id = $1`,
    [id, customer.id, staff.id, messageCount, clock.now()]
  )
}

/**
 * Runs in the page. Scrolls the list at the centre of the screen by `stepPx` a frame, for
 * `frameCount` frames. Resolves with the duration of each frame.
 */
export async function scrollList({ stepPx, frameCount }) {
  let list = document.elementFromPoint(innerWidth / 2, innerHeight / 2)
  while (getComputedStyle(list).overflowY !== "auto") list = list.parentElement

  const durationsMs = []
  while (durationsMs.length < frameCount) {
    const startMs = performance.now()
    list.scrollTop += stepPx
    await new Promise(requestAnimationFrame)
    durationsMs.push(performance.now() - startMs)
  }
  return durationsMs
}
