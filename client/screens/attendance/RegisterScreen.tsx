import { useNavigation } from "@react-navigation/native";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner, Card, deferred, EmptyState, QueryState, Screen, Text } from "@/components";
import { HeadcountBar } from "@/components/attendance/HeadcountBar";
import { MarkSheet } from "@/components/attendance/MarkSheet";
import {
  perform,
  RegisterFooter,
  RegisterTools,
  type Tool,
} from "@/components/attendance/RegisterControls";
import { RegisterRowView, type RowGestures } from "@/components/attendance/RegisterRowView";
import { ScanMode } from "@/components/attendance/ScanMode";
import { whenHeld } from "@/components/attendance/wording";
import { isDenied } from "@/components/QueryState";
import {
  type LiveRegister,
  useLostMarkNotice,
  useMarker,
  useRegister,
  useSteadyRows,
} from "@/hooks/register";
import { headcountOf } from "@/lib/attendance/sessions";
import { useToday } from "@/lib/clock";
import type { ScreenProps } from "@/navigation/routes";
import { foldName } from "@shared/rules/people";

const GuestPicker = deferred(() => import("@/components/attendance/GuestPicker"), null);

function OpenRegister({ register }: { register: LiveRegister }): ReactElement {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const { session } = register;
  const rows = useSteadyRows(register.rows);
  const marker = useMarker(register);
  const [search, setSearch] = useState("");
  const [tool, setTool] = useState<Tool>();
  const [openedId, setOpenedId] = useState<string>();
  const gestures = useMemo<RowGestures>(
    () => ({
      tap: (id) => perform(marker.tap(id)),
      hold: (id) => perform(marker.set(id, "absent")),
      open: setOpenedId,
    }),
    [marker],
  );

  const future = session.date > useToday();
  const lock = session.status === "cancelled" ? "cancelled" : future ? "future" : undefined;
  const count = headcountOf(rows);
  const wanted = foldName(search);
  const found = wanted
    ? rows.filter(({ name, code }) => foldName(`${name} ${code}`).includes(wanted))
    : rows;
  const opened = rows.find(({ id }) => id === openedId);
  const closeTool = (): void => setTool(undefined);
  const closeSheet = (): void => setOpenedId(undefined);

  if (tool === "scan" && !lock)
    return <ScanMode register={register} marker={marker} onClose={closeTool} />;
  return (
    <Screen
      compact
      title={session.batchName}
      subtitle={whenHeld(session)}
      pinned={
        <>
          {lock ? (
            <Banner tone="accent" message={t(`register.${lock}`)} />
          ) : (
            <HeadcountBar count={count} />
          )}
          <RegisterTools
            sessionId={session.id}
            search={search}
            locked={!!lock}
            onSearch={setSearch}
            onTool={setTool}
          />
        </>
      }
      footer={
        // "The rest" would also reach the rows that a search hides.
        !lock && (
          <RegisterFooter
            marker={marker}
            canUndo={marker.canUndo()}
            hasGaps={count.unmarked > 0 && !wanted}
          />
        )
      }
    >
      {found.length === 0 ? (
        <EmptyState
          icon="users"
          message={t(wanted ? "register.noMatch" : "register.empty")}
          action={
            lock ? undefined : { label: t("register.addGuest"), onPress: () => setTool("guest") }
          }
        />
      ) : (
        <Card style={styles.rows}>
          {found.map((row, index) => (
            <RegisterRowView
              key={row.id}
              row={row}
              first={index === 0}
              locked={!!lock}
              gestures={gestures}
            />
          ))}
        </Card>
      )}
      {!lock && found.length > 0 && (
        <Text variant="meta" align="center">
          {t("register.hint")}
        </Text>
      )}
      {tool === "guest" && (
        <GuestPicker
          register={register}
          onChoose={(id) => perform(marker.set(id, "present"))}
          onClose={closeTool}
        />
      )}
      {opened && (
        <MarkSheet
          sessionId={session.id}
          row={opened}
          onClose={closeSheet}
          onSet={
            lock
              ? undefined
              : (status) => {
                  closeSheet();
                  perform(marker.set(opened.id, status));
                }
          }
          onProfile={() => {
            closeSheet();
            navigation.navigate("Swimmer", { swimmerId: opened.id, tab: "attendance" });
          }}
        />
      )}
    </Screen>
  );
}

export default function RegisterScreen({ route }: ScreenProps<"Register">): ReactElement {
  const { t } = useTranslation("attendance");
  const { sessionId } = route.params;
  const register = useRegister(sessionId);
  useLostMarkNotice();
  if (register.data && !isDenied(register.error))
    return <OpenRegister key={sessionId} register={register.data} />;
  return (
    <Screen compact title={t("register.title")}>
      <QueryState query={register}>{() => null}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { padding: 0, gap: 0 } });
