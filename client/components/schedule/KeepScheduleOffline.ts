import { nearbyRange, useSessions } from "@/hooks/sessions";
import { useToday } from "@/lib/clock";

/** Reads the nearby weeks from Home, so that the calendar opens offline without a visit first. */
export default function KeepScheduleOffline(): null {
  useSessions(nearbyRange(useToday()));
  return null;
}
