import type { ImageSource } from "expo-image";
import { useEffect, useState } from "react";
import { localPhoto } from "@/lib/photos";
import { useMember } from "@/lib/session";
import { useOnline } from "./useOnline";

/** The image for a record's `photoUrl`, offline too once seen. Null while there is none to show. */
export function usePhotoSource(url: string | null | undefined): ImageSource | null {
  const { uid } = useMember();
  const online = useOnline();
  const [found, setFound] = useState<{ url: string; source: ImageSource } | null>(null);

  useEffect(() => {
    if (!url) return;
    let wanted = true;
    void localPhoto(uid, url).then((uri) => wanted && uri && setFound({ url, source: { uri } }));
    return () => {
      wanted = false;
    };
  }, [uid, url, online]);

  return found && found.url === url ? found.source : null;
}
