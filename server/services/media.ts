import { randomUUID } from "node:crypto";
import { LIMITS } from "@shared/limits";
import { denied, invalid } from "../errors";
import type { Context } from "./context";

const LONGEST_SIDE = 1280;
const PREFIX = "/media/";

/** Drawing the picture afresh proves that it is one, and leaves its location data behind. */
async function redraw(bytes: Uint8Array): Promise<Buffer> {
  const { default: sharp } = await import("sharp");
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({
    operation: ["Jpeg", "Png", "Webp"].map((kind) => `VipsForeignLoad${kind}Buffer`),
  });
  try {
    return await sharp(bytes, { limitInputPixels: LIMITS.photoPixels, autoOrient: true })
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg()
      .toBuffer();
  } catch {
    throw invalid(
      `Send a JPEG, PNG or WebP photo of up to ${LIMITS.photoPixels / 1e6} megapixels.`,
    );
  }
}

export async function savePhoto(ctx: Context, upload: Uint8Array): Promise<{ url: string }> {
  const id = randomUUID();
  await ctx.db
    .insertInto("media")
    .values({ id, ownerId: null, bytes: await redraw(upload), createdAt: ctx.now })
    .execute();
  return { url: PREFIX + id };
}

/** Makes these the record's photos and deletes those it had before. */
export async function attachPhotos(
  { db }: Context,
  ownerId: string,
  urls: string[],
): Promise<void> {
  const ids = [...new Set(urls)].map((url) => url.slice(PREFIX.length));
  const earlier = db.deleteFrom("media").where("ownerId", "=", ownerId);
  await (ids.length ? earlier.where("id", "not in", ids) : earlier).execute();
  if (!ids.length) return;
  const attached = await db
    .updateTable("media")
    .set({ ownerId })
    .where("id", "in", ids)
    .where((eb) => eb("ownerId", "is", null).or("ownerId", "=", ownerId))
    .returning("id")
    .execute();
  if (attached.length < ids.length) throw denied();
}
