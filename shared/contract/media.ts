import { z } from "zod";
import { endpoint } from "./endpoint";

export const mediaApi = {
  upload: endpoint({
    method: "POST",
    path: "/media",
    summary: "Upload a JPEG, PNG or WebP photo for a swimmer or a ticket",
    upload: "photo",
    response: z.object({ url: z.string() }),
  }),
  get: endpoint({
    method: "GET",
    path: "/media/:id",
    summary: "A photo, for those who may read its record",
    response: "image/jpeg",
  }),
};
