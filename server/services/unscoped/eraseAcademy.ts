import { DONE, type Done } from "@shared/contract/fields";
import type { Platform } from "../../platform";

/** Every academy table follows its `academies` row. Sign-ins are shared, so they go by hand. */
export function eraseAcademy({ database }: Platform, academyId: string): Promise<Done> {
  return database.exclusively(academyId, async (db) => {
    const devices = db.selectFrom("logins").select("deviceId").where("academyId", "=", academyId);
    // Those made just before founding or joining name no academy, but still hold the address.
    await db
      .deleteFrom("logins")
      .where("academyId", "is", null)
      .where("deviceId", "in", devices)
      .execute();
    await db.deleteFrom("logins").where("academyId", "=", academyId).execute();
    await db.deleteFrom("academies").where("academyId", "=", academyId).execute();
    return DONE;
  });
}
