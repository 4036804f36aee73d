import { useNavigation } from "@react-navigation/native";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, deferred, QueryState, Screen } from "@/components";
import { HeadcountBar } from "@/components/attendance/HeadcountBar";
import { MarkSheet } from "@/components/attendance/MarkSheet";
import {
  perform,
  RegisterFooter,
  RegisterTools,
  type Tool,
} from "@/components/attendance/RegisterControls";
import { RegisterRows } from "@/components/attendance/RegisterRows";
import type { RowGestures } from "@/components/attendance/RegisterRowView";
import { ScanMode } from "@/components/attendance/ScanMode";
import { Live, LiveSoon } from "@/components/attendance/Live";
import { whenHeld } from "@/components/attendance/wording";
import { isDenied } from "@/components/QueryState";
import {
  type LiveRegister,
  type RegisterRead,
  useLostMarkNotice,
  useMarker,
  useRegister,
} from "@/hooks/register";
import { headcountOf } from "@/lib/attendance/sessions";
import { useToday } from "@/lib/clock";
import type { ScreenProps } from "@/navigation/routes";

const GuestPicker = deferred(() => import("@/components/attendance/GuestPicker"), null);

function OpenRegister({ read }: { read: RegisterRead }): ReactElement {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const { session } = read.register;
  const marker = useMarker(read);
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
  const closeTool = (): void => setTool(undefined);
  const closeSheet = (): void => setOpenedId(undefined);

  function sheetOf({ rows }: LiveRegister): ReactNode {
    const row = rows.find(({ id }) => id === openedId);
    if (!row) return null;
    return (
      <MarkSheet
        sessionId={session.id}
        row={row}
        onClose={closeSheet}
        onSync={() => {
          closeSheet();
          navigation.navigate("Sync");
        }}
        onSet={
          lock
            ? undefined
            : (status) => {
                closeSheet();
                perform(marker.set(row.id, status));
              }
        }
        onProfile={() => {
          closeSheet();
          navigation.navigate("Swimmer", { swimmerId: row.id, tab: "attendance" });
        }}
      />
    );
  }

  if (tool === "scan" && !lock)
    return (
      <Live read={read}>
        {(live) => <ScanMode register={live} marker={marker} onClose={closeTool} />}
      </Live>
    );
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
            <LiveSoon read={read}>{(rows) => <HeadcountBar count={headcountOf(rows)} />}</LiveSoon>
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
        !lock && (
          <LiveSoon read={read}>
            {(rows) => (
              <RegisterFooter
                marker={marker}
                canUndo={marker.canUndo()}
                // "The rest" would also reach the rows that a search hides.
                hasGaps={headcountOf(rows).unmarked > 0 && !search.trim()}
              />
            )}
          </LiveSoon>
        )
      }
    >
      <Live read={read}>
        {(live) => (
          <>
            <RegisterRows
              rows={live.rows}
              date={session.date}
              search={search}
              locked={!!lock}
              gestures={gestures}
              onAddGuest={() => setTool("guest")}
            />
            {tool === "guest" && (
              <GuestPicker register={live} marker={marker} onClose={closeTool} />
            )}
            {sheetOf(live)}
          </>
        )}
      </Live>
    </Screen>
  );
}

export default function RegisterScreen({ route }: ScreenProps<"Register">): ReactElement {
  const { t } = useTranslation("attendance");
  const { sessionId } = route.params;
  const register = useRegister(sessionId);
  useLostMarkNotice();
  if (register.data && !isDenied(register.error))
    return <OpenRegister key={sessionId} read={register.data} />;
  return (
    <Screen compact title={t("register.title")}>
      <QueryState query={register}>{() => null}</QueryState>
    </Screen>
  );
}
