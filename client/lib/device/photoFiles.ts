import { Directory, File, Paths } from "expo-file-system";
import type { PhotoFiles } from "./types";

function folder(): Directory {
  const directory = new Directory(Paths.document, "photos");
  directory.create({ idempotent: true });
  return directory;
}
const fileOf = (name: string): File => new File(folder(), `${name}.jpg`);

export const photoFiles: PhotoFiles = {
  names: async () =>
    folder()
      .list()
      .map((file) => file.name.replace(/\.jpg$/, "")),
  write: async (name, bytes) => fileOf(name).write(bytes),
  async uri(name) {
    const file = fileOf(name);
    return file.exists ? file.uri : null;
  },
  async uploadable(name) {
    const file = fileOf(name);
    return file.exists ? { uri: file.uri, name: "photo.jpg", type: "image/jpeg" } : null;
  },
  remove: async (name) => fileOf(name).delete(),
};
