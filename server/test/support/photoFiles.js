import { readdir } from "node:fs/promises"

/** Lists the stored images, relative to the server's photo directory. */
export async function listPhotoFiles(server) {
  const paths = await readdir(server.photoDirectory, { recursive: true })
  return paths.filter((path) => path.endsWith(".jpg")).sort()
}
