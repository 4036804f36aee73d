import { useMemo, type ReactNode } from "react";
import {
  type LiveRegister,
  type RegisterRead,
  useLiveRegister,
  useSteadyRows,
} from "@/hooks/register";
import { useWritesSoon } from "@/hooks/usePending";
import { overlayMarks, type ShownRow } from "@/lib/attendance/overlay";

interface Props<Shown> {
  read: RegisterRead;
  children: (shown: Shown) => ReactNode;
}

/** Follows this device's marks, so that a tap redraws this part and nothing around it. */
export function Live({ read, children }: Props<LiveRegister>): ReactNode {
  const register = useLiveRegister(read);
  return children({ ...register, rows: useSteadyRows(register.rows) });
}

/** The same for a part that may follow a frame behind the tapped row. */
export function LiveSoon({ read, children }: Props<ShownRow[]>): ReactNode {
  const writes = useWritesSoon(read.readAt);
  return useMemo(() => children(overlayMarks({ ...read, writes })), [read, writes, children]);
}
