import { usePreventRemove } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Avatar,
  Button,
  Card,
  deferred,
  IconTile,
  Row,
  Screen,
  Stack,
  StatusPill,
  Text,
} from "@/components";
import type { LiveRegister } from "@/hooks/register";
import type { Marker } from "@/lib/attendance/marker";
import { headcountOf } from "@/lib/attendance/sessions";
import { prepareQrReader } from "@/lib/device/qrReader";
import { toastFailure } from "@/lib/feedback";
import { haptics } from "@/lib/haptics";
import type { RegisterSwimmer } from "@shared/contract/attendance";
import { HeadcountBar } from "./HeadcountBar";
import { STATUS_LOOKS } from "./wording";

const Scanner = deferred(async () => {
  await prepareQrReader();
  return import("./Scanner");
});

interface Props {
  register: LiveRegister;
  marker: Marker;
  onClose: () => void;
}

export function ScanMode({ register, marker, onClose }: Props): ReactElement {
  const { t } = useTranslation("attendance");
  const [code, setCode] = useState<string>();
  // The phone's own Back leads to the register too.
  usePreventRemove(true, onClose);
  const withCode = <S extends RegisterSwimmer>(
    some: readonly S[],
    wanted?: string,
  ): S | undefined => some.find((swimmer) => swimmer.code === wanted);
  const admit = (id: string): void => void marker.scan(id).then(haptics.success, toastFailure);

  function onCode(text: string): void {
    setCode(text.trim());
    const listed = withCode(register.rows, text.trim());
    if (listed) admit(listed.id);
    else haptics.failure();
  }

  const row = withCode(register.rows, code);
  const swimmer = row ?? withCode(register.swimmers, code);
  const problem = code === undefined ? "ready" : "unknown";
  const look = row?.mark ? STATUS_LOOKS[row.mark.status] : undefined;
  const outcome = swimmer ? (
    <Row gap="lg">
      <Avatar name={swimmer.name} photoUrl={swimmer.photoUrl} size={72} />
      <Stack gap="xs" grow>
        <Text variant="heading">{swimmer.name}</Text>
        {row?.mark && look && <StatusPill {...look} label={t(`status.${row.mark.status}`)} />}
        {!!swimmer.medicalNotes && (
          <StatusPill icon="heart" tone="bad" label={t("flags.medical")} />
        )}
        {swimmer.injuries.length > 0 && (
          <StatusPill icon="alert-triangle" tone="accent" label={t("flags.injury")} />
        )}
        {!row && <Text tone="neutral">{t("scan.otherBatch")}</Text>}
        {!row && (
          <Button
            small
            icon="user-plus"
            label={t("scan.addGuest")}
            onPress={() => admit(swimmer.id)}
          />
        )}
      </Stack>
    </Row>
  ) : (
    <Row gap="lg">
      <IconTile
        name={code === undefined ? "maximize" : "help-circle"}
        tone={code === undefined ? "water" : "bad"}
        size={56}
      />
      <Stack gap="xs" grow>
        <Text variant="cardTitle">{t(`scan.${problem}`)}</Text>
        <Text variant="meta">{t(`scan.${problem}Hint`)}</Text>
      </Stack>
    </Row>
  );

  return (
    <Screen
      compact
      scroll={false}
      title={t("scan.title")}
      subtitle={register.session.batchName}
      onBack={onClose}
      pinned={<HeadcountBar count={headcountOf(register.rows)} />}
      footer={<Button variant="secondary" label={t("scan.done")} onPress={onClose} />}
    >
      <Stack grow justify="center">
        <Scanner onCode={onCode}>
          <Stack role="status" aria-live="polite">
            <Card edge={look?.tone} style={styles.outcome}>
              {outcome}
            </Card>
          </Stack>
        </Scanner>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ outcome: { minHeight: 136, justifyContent: "center" } });
