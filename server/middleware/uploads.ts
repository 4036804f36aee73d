import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer, { MulterError } from "multer";
import { LIMITS } from "@shared/limits";
import { invalid, tooLarge } from "../errors";
import type { Upload } from "../routes/route";

const MAX_BYTES = { photo: LIMITS.photoBytes, table: LIMITS.fileBytes };
const SEND_ONE = 'Send one file, as multipart data in the field "file".';

export async function readUpload(
  kind: keyof typeof MAX_BYTES,
  req: Request,
  res: Response,
): Promise<Upload> {
  const receive = multer({
    defParamCharset: "utf8",
    limits: { fileSize: MAX_BYTES[kind], files: 1, fields: 10 },
  }).single("file");
  await promisify(receive)(req, res).catch((error: unknown) => {
    if (!(error instanceof MulterError && error.code === "LIMIT_FILE_SIZE"))
      throw invalid(SEND_ONE);
    const advice =
      kind === "photo" ? "Choose a smaller photo." : "Export a shorter range of dates.";
    throw tooLarge(`The file is over ${MAX_BYTES[kind] / 1024 / 1024} MB. ${advice}`);
  });
  if (!req.file) throw invalid(SEND_ONE);
  return {
    bytes: req.file.buffer,
    name: req.file.originalname.replaceAll("\0", "").slice(0, LIMITS.nameLength),
  };
}
