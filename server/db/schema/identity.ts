import type { Generated } from "kysely";
import type { Course } from "@shared/contract/fields";
import type { Member, Role } from "@shared/contract/members";
import { academyTable, sharedTable, type Owned, type Schema } from "../columns";

export interface IdentityTables {
  academies: Owned & {
    name: string;
    city: string;
    course: Course;
    lateAfterMinutes: number;
    invoiceDueDays: number;
    ownerUid: string;
    lastSwimmerCode: number;
    createdAt: number;
  };
  /** `id` is the member's uid. */
  members: Owned & {
    id: string;
    role: Role;
    swimmerId: string | null;
    name: string;
    email: string;
    status: Member["status"];
    lastUsedAt: number;
  };
  invites: Owned & {
    id: string;
    codeHash: string;
    role: Role;
    swimmerId: string | null;
    name: string;
    expiresAt: number;
    issuedBy: string;
    usedBy: Generated<string | null>;
  };
}

export interface SignInTables {
  signInCodes: { email: string; codeHash: string; triesLeft: number; expiresAt: number };
  /** Counted to limit sends and guesses across processes. */
  attempts: { id: string; subject: string; at: number };
  /** One per pair of tokens. Those of one device share a `deviceId` and end together. */
  logins: {
    id: string;
    deviceId: string;
    email: string;
    academyId: string | null;
    uid: string | null;
    refreshHash: string;
    previousHash: string | null;
    expiresAt: number;
  };
  jobClaims: { id: string; at: number };
}

export async function createIdentityTables(schema: Schema): Promise<void> {
  await sharedTable(schema, "academies", {
    columns: {
      academyId: "text",
      name: "text",
      city: "text",
      course: "text",
      lateAfterMinutes: "int",
      invoiceDueDays: "int",
      ownerUid: "text",
      lastSwimmerCode: "int",
      createdAt: "int",
    },
    key: ["academyId"],
  });
  await academyTable(schema, "members", {
    columns: {
      id: "text",
      role: "text",
      swimmerId: "text?",
      name: "text",
      email: "text",
      status: "text",
      lastUsedAt: "int",
    },
    clustered: true,
    indexes: [["swimmerId"]],
  });
  await academyTable(schema, "invites", {
    columns: {
      id: "text",
      codeHash: "text",
      role: "text",
      swimmerId: "text?",
      name: "text",
      expiresAt: "int",
      issuedBy: "text",
      usedBy: "text?",
    },
    indexes: [["swimmerId"]],
  });
  await schema.db.schema.createIndex("members_by_email").on("members").column("email").execute();
  await schema.db.schema
    .createIndex("invites_by_code")
    .on("invites")
    .column("codeHash")
    .unique()
    .execute();
  await sharedTable(schema, "signInCodes", {
    columns: { email: "text", codeHash: "text", triesLeft: "int", expiresAt: "int" },
    key: ["email"],
  });
  await sharedTable(schema, "attempts", {
    columns: { id: "text", subject: "text", at: "int" },
    indexes: [["subject", "at"]],
  });
  await sharedTable(schema, "logins", {
    columns: {
      id: "text",
      deviceId: "text",
      email: "text",
      academyId: "text?",
      uid: "text?",
      refreshHash: "text",
      previousHash: "text?",
      expiresAt: "int",
    },
    indexes: [["deviceId"]],
    unique: [["refreshHash"], ["previousHash"]],
  });
  await sharedTable(schema, "jobClaims", { columns: { id: "text", at: "int" } });
}
