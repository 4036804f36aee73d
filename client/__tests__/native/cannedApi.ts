// Fixed answers, enough to draw each screen. The browser tests use the real server.
import { ApiError } from "@/lib/api/failure";
import { addDays, dayOf, mondayOf } from "@shared/rules/calendar";

const id = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, "0")}`;
const academy = { id: id(1), name: "Marina Dolphins", city: "Chennai", course: "50m" };
const batch = { id: id(2), name: "Seniors" };
const swimmer = {
  id: id(3),
  academyId: academy.id,
  code: "10001",
  terminalId: null,
  name: "Ananya Iyer",
  dob: "2013-03-09",
  gender: "female",
  batchId: batch.id,
  batchName: batch.name,
  guardianName: "Meera Iyer",
  guardianContact: "+919876543210",
  consentAt: "2025-06-01T06:00:00+05:30",
  medicalNotes: "Carries an inhaler.",
  photoUrl: null,
  joinedOn: "2025-06-01",
  leftOn: null,
  active: true,
};
const page = (...items) => ({ items, next: null });

export function signedInAs(role) {
  const member = {
    uid: `${role}-uid`,
    academyId: academy.id,
    academyName: academy.name,
    role,
    swimmerId: role === "swimmer" ? swimmer.id : null,
    name: role === "swimmer" ? swimmer.name : "Ravi Menon",
    email: `${role}@example.com`,
    status: "active",
  };
  return { accessToken: "token", email: member.email, member, memberships: [member] };
}

const session = {
  id: "00000000-0000-4000-8000-0000000000aa",
  batchId: batch.id,
  batchName: batch.name,
  coachUid: "",
  date: dayOf(Date.now()),
  start: "00:00",
  end: "23:59",
  status: "planned",
};
const listed = { ...swimmer, injuries: [] };

const READS = {
  "/attendance/poolside": {
    swimmers: [listed],
    markers: [],
    rosters: [[0]],
    sessions: [{ ...session, roster: 0, marks: [] }],
  },
  [`/sessions/${session.id}/register`]: {
    session,
    rows: [{ ...listed, guest: false, mark: null }],
  },
  "/academy": academy,
  "/batches": page(batch),
  "/swimmers": page(swimmer),
  [`/swimmers/${swimmer.id}`]: swimmer,
  "/dashboard": {
    activeSwimmers: 118,
    attendanceTodayPct: 86.67,
    feesOverduePaise: 12_500_000,
    goalsOnTrack: 31,
    openTickets: 2,
    training: [310, 342, 298, 365, 388, 154].map((km, week) => ({
      week: addDays(mondayOf(dayOf(Date.now())), (week - 5) * 7),
      distanceM: km * 1000,
    })),
  },
  "/goals/board": { ...page(), counts: {} },
};

export const writes = [];

export async function answer({ method, url, body }) {
  if (method === "GET") return READS[url] ?? page();
  if (url === "/auth/refresh") {
    throw new ApiError({ kind: "offline" });
  }
  writes.push({ method, url, body });
  if (url === "/attendance") return { items: [], lost: [] };
  return { ...swimmer, ...body, code: "10002", inviteCode: "KXM4T7QP" };
}
