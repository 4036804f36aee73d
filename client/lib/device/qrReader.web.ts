import { prepareZXingModule } from "barcode-detector";

/** The decoder would come from a CDN. The web build holds a copy, so scanning works offline. */
export function prepareQrReader(): void {
  prepareZXingModule({ overrides: { locateFile: (file: string) => `/app/${file}` } });
}
