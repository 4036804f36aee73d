interface PhotoFields {
  photoUrl?: string | null;
  photoUrls?: string[];
}

export function photoUrlsIn(body: unknown): string[] {
  const { photoUrl, photoUrls = [] } = (body ?? {}) as PhotoFields;
  return photoUrl ? [photoUrl, ...photoUrls] : photoUrls;
}

/** Swaps one photo for its uploaded URL, or leaves it out when there is none. */
export function replacePhoto(body: unknown, waiting: string, uploaded?: string): unknown {
  const fields = body as PhotoFields;
  return {
    ...fields,
    photoUrl: fields.photoUrl === waiting ? uploaded : fields.photoUrl,
    photoUrls: fields.photoUrls?.flatMap((url) => (url === waiting ? (uploaded ?? []) : url)),
  };
}
