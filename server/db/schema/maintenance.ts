import type { JSONColumnType } from "kysely";
import type { Equipment, Ticket } from "@shared/contract/maintenance";
import { academyTable, type Owned, type Schema } from "../columns";

export interface MaintenanceTables {
  equipment: Owned & Omit<Equipment, "academyId">;
  tickets: Owned &
    Omit<Ticket, "photoUrls" | "createdAt"> & {
      photoUrls: JSONColumnType<string[]>;
      createdAt: number;
    };
}

export async function createMaintenanceTables(schema: Schema): Promise<void> {
  await academyTable(schema, "equipment", {
    columns: { id: "text", name: "text", location: "text", purchasedAt: "text?" },
  });
  await academyTable(schema, "tickets", {
    columns: {
      id: "text",
      equipmentId: "text",
      batchId: "text?",
      issue: "text",
      priority: "text",
      status: "text",
      costPaise: "int?",
      photoUrls: "json",
      createdAt: "int",
    },
    references: { equipmentId: "equipment", batchId: "batches" },
    indexes: [["createdAt", "id"], ["equipmentId"]],
  });
}
