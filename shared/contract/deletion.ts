import { z } from "zod";
import { signInCode } from "./auth";
import { endpoint } from "./endpoint";
import { done } from "./fields";

/** The code comes from `POST /auth/otp/request`, sent to the caller's own address. */
export const deletionForm = z.object({ code: signInCode });

export const deletionApi = {
  myData: endpoint({
    method: "POST",
    path: "/me/deletion",
    summary: "Erase the calling swimmer's personal records, with a fresh emailed code",
    body: deletionForm,
    response: done,
  }),
  academy: endpoint({
    method: "POST",
    path: "/academy/deletion",
    summary: "Erase the academy and all its records, with a fresh emailed code",
    body: deletionForm,
    response: done,
  }),
};
