/** File names hold users' text, which must not become a path. */
export const safeFileName = (name: string): string => name.replace(/[\s/\\:*?"<>|%#]+/g, "-");
