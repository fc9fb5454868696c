import { LIMITS } from "@fusewell/contract"

const SUFFIXES = {
  title:
    " nel locale tecnico del seminterrato, dopo la ristrutturazione del condominio",
  name: " Santangelo Della Rovere Montefeltro",
  street: ", scala B, interno 12, presso Condominio Le Magnolie",
  city: " di San Giovanni in Persiceto",
}

/** Appends to every title, name and address, so that tours still find each by its beginning. */
export async function lengthenTexts(db) {
  const { title, name, street, city } = SUFFIXES
  await db.query("UPDATE users SET full_name = full_name || $1", [name])
  await db.query("UPDATE addresses SET line = line || $1, city = city || $2", [
    street,
    city,
  ])
  await db.query(
    `UPDATE requests
     SET title = rtrim(left(title || $1, $2)),
         address_line = address_line || $3,
         city = city || $4`,
    [title, LIMITS.title.max, street, city]
  )
}
