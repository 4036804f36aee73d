import { create } from "zustand";
import type { Membership } from "@shared/contract/auth";
import { ApiError } from "./api/failure";
import type { Workspace } from "./workspace";

interface Session {
  status: "loading" | "signedOut" | "noMember" | "ready";
  email: string | null;
  member: Membership | null;
  memberships: Membership[];
  workspace: Workspace | null;
}

export const NOBODY = { email: null, member: null, memberships: [], workspace: null };

export const useSession = create<Session>(() => ({ ...NOBODY, status: "loading" }));

function required<T>(value: T | null): T {
  if (!value) throw new ApiError({ kind: "signedOut" });
  return value;
}

/** The signed-in member. Only for screens that are shown while the status is "ready". */
export const useMember = (): Membership => required(useSession((session) => session.member));
export const useWorkspace = (): Workspace => required(useSession((session) => session.workspace));
export const currentWorkspace = (): Workspace => required(useSession.getState().workspace);
