import type { z } from "zod";
import { authApi, type newAcademyForm, type redeemForm } from "@shared/contract/auth";
import { enter } from "@/lib/account";
import { auth, call, callSignedOut } from "@/lib/api/client";

export const requestCode = (email: string): Promise<{ delivery: "email" | "terminal" }> =>
  callSignedOut(authApi.requestCode, { body: { email } });

export async function verifyCode(email: string, code: string): Promise<void> {
  // A sign-out that the server has yet to hear of must not arrive later and end this sign-in.
  await auth.settleSignOut();
  await enter(await callSignedOut(authApi.verifyCode, { body: { email, code } }));
}

export const createAcademy = async (
  body: z.input<typeof newAcademyForm> & { id: string },
): Promise<void> => enter(await call(authApi.createAcademy, { body }));

export const redeemInvite = async (body: z.input<typeof redeemForm>): Promise<void> =>
  enter(await call(authApi.redeemInvite, { body }));

export const switchMembership = async (uid: string): Promise<void> =>
  enter(await call(authApi.switchMembership, { body: { uid } }));
