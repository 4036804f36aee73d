import type { ReactElement } from "react";
import { useMember } from "@/lib/session";
import GoalsPanel from "./GoalsPanel";

export default function OwnGoalsSection(): ReactElement | null {
  const { swimmerId } = useMember();
  return swimmerId ? <GoalsPanel swimmerId={swimmerId} withPast={false} /> : null;
}
