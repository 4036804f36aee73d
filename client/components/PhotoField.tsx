import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { usePhotoSource } from "@/hooks/usePhotoSource";
import { ApiError, failureMessage } from "@/lib/api/failure";
import type { PhotoOrigin } from "@/lib/device/pickPhoto";
import { holdPhoto } from "@/lib/photos";
import { useMember } from "@/lib/session";
import { Banner } from "./Banner";
import { IconButton } from "./Button";
import { Field } from "./form/Field";
import { Icon } from "./Icon";
import { ActionSheet } from "./Sheet";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TILE = 104;

interface Props<Value> {
  label: string;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

function Thumbnail({
  url,
  name,
  onRemove,
}: {
  url: string;
  name: string;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation("account");
  const colors = useColors();
  const source = usePhotoSource(url);
  return (
    <View style={[styles.tile, { borderColor: colors.hairline }]}>
      <Icon name="image" size={24} />
      {source && (
        <Image
          source={source}
          cachePolicy="memory"
          accessibilityLabel={name}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.remove, { backgroundColor: colors.card }]}>
        <IconButton icon="x" label={t("photo.remove", { name })} onPress={onRemove} />
      </View>
    </View>
  );
}

/** Photos stay on the device until the form is sent; the outbox uploads them. */
export function PhotosField({
  label,
  value,
  onChange,
  max,
}: Props<string[]> & { max: number }): ReactElement {
  const { t } = useTranslation("account");
  const { uid } = useMember();
  const colors = useColors();
  const [choosing, setChoosing] = useState(false);
  const [busy, setBusy] = useState(false);
  const [hint, setHint] = useState<string | null>(null);
  const urls = value ?? [];

  async function add(origin: PhotoOrigin): Promise<void> {
    setBusy(true);
    setHint(null);
    try {
      const { pickPhoto } = await import("@/lib/device/pickPhoto");
      const picked = await pickPhoto(origin);
      if (picked.status === "picked") onChange([...urls, await holdPhoto(uid, picked.bytes)]);
      if (picked.status === "denied") setHint(t("photo.denied"));
    } catch (error) {
      setHint(error instanceof ApiError ? failureMessage(error) : t("photo.unreadable"));
    }
    setBusy(false);
  }

  return (
    <Field label={label} optional>
      <Row wrap>
        {urls.map((url, index) => (
          <Thumbnail
            key={url}
            url={url}
            name={t("photo.numbered", { number: index + 1 })}
            onRemove={() => onChange(urls.filter((other) => other !== url))}
          />
        ))}
        {urls.length < max && (
          <Touchable
            disabled={busy}
            onPress={() => setChoosing(true)}
            style={[
              styles.tile,
              styles.add,
              { borderColor: colors.neutral, backgroundColor: colors.card },
            ]}
          >
            {busy ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Icon name="camera" size={24} tone="accent" />
            )}
            <Text variant="label" tone="accent" align="center">
              {t("photo.add")}
            </Text>
          </Touchable>
        )}
      </Row>
      {!!hint && <Banner tone="accent" message={hint} />}
      <ActionSheet
        visible={choosing}
        title={t("photo.add")}
        onClose={() => setChoosing(false)}
        actions={[
          { label: t("photo.camera"), icon: "camera", onPress: () => void add("camera") },
          { label: t("photo.library"), icon: "image", onPress: () => void add("library") },
        ]}
      />
    </Field>
  );
}

export function PhotoField({ label, value, onChange }: Props<string | null>): ReactElement {
  return (
    <PhotosField
      label={label}
      max={1}
      value={value ? [value] : []}
      onChange={([url]) => onChange(url ?? null)}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE,
    height: TILE,
    gap: SPACE.xs,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  add: { borderStyle: "dashed" },
  remove: { position: "absolute", top: 0, right: 0, borderBottomLeftRadius: RADIUS.card },
});
