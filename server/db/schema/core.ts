import type { AppNotification } from "@shared/contract/notifications";
import type { Gender } from "@shared/contract/swimmers";
import { academyTable, type Owned, type Schema } from "../columns";

export interface CoreTables {
  swimmers: Owned & {
    id: string;
    code: string;
    terminalId: string | null;
    name: string;
    foldedName: string;
    dob: string;
    gender: Gender;
    batchId: string;
    guardianName: string;
    guardianContact: string;
    consentAt: number;
    consentRecordedBy: string;
    medicalNotes: string;
    photoUrl: string | null;
    joinedOn: string;
    leftOn: string | null;
    active: boolean;
  };
  /** `ownerId` is the swimmer or ticket that shows the photo; null until one does. */
  media: Owned & { id: string; ownerId: string | null; bytes: Uint8Array; createdAt: number };
  /** `userId` is a member's uid, or a swimmer's id to reach each of their logins. */
  notifications: Owned &
    Pick<AppNotification, "id" | "title" | "body" | "read" | "topic" | "topicId"> & {
      userId: string;
      at: number;
    };
  /** At `expiresAt` the sealed answer goes, or, when it has gone already, the row. */
  writeReceipts: Owned & {
    uid: string;
    key: string;
    request: string;
    answer: string | null;
    expiresAt: number;
  };
}

export async function createCoreTables(schema: Schema): Promise<void> {
  await academyTable(schema, "swimmers", {
    columns: {
      id: "text",
      code: "text",
      terminalId: "text?",
      name: "text",
      foldedName: "text",
      dob: "text",
      gender: "text",
      batchId: "text",
      guardianName: "text",
      guardianContact: "text",
      consentAt: "int",
      consentRecordedBy: "text",
      medicalNotes: "text",
      photoUrl: "text?",
      joinedOn: "text",
      leftOn: "text?",
      active: "bool",
    },
    clustered: true,
    indexes: [["active", "foldedName", "id"], ["batchId"]],
    unique: [["code"], ["terminalId"]],
  });
  await academyTable(schema, "media", {
    columns: { id: "text", ownerId: "text?", createdAt: "int", bytes: "bytes" },
    indexes: [["ownerId"]],
  });
  await academyTable(schema, "notifications", {
    columns: {
      id: "text",
      userId: "text",
      title: "text",
      body: "text",
      at: "int",
      read: "bool",
      topic: "text?",
      topicId: "text?",
    },
    key: ["id", "userId"],
    indexes: [["userId", "at"], ["topicId"]],
  });
  await academyTable(schema, "writeReceipts", {
    columns: { uid: "text", key: "text", request: "text", answer: "text?", expiresAt: "int" },
    key: ["uid", "key"],
    indexes: [["expiresAt"]],
  });
}
