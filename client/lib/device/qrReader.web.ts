/** The decoder would come from a CDN. The web build holds a copy, so scanning works offline. */
export async function prepareQrReader(): Promise<void> {
  // The camera loads this on demand. A plain import beside that would make it part of start-up.
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides: { locateFile: (file: string) => `/app/${file}` } });
}
