const MB = 1024 * 1024;

/** Every limit of size, nesting and rate that the product enforces. */
export const LIMITS = {
  jsonBytes: 1 * MB,
  jsonDepth: 16,
  idsPerRequest: 2000,
  fileBytes: 20 * MB,
  fileRows: 200_000,
  /** Blank ones included: a spreadsheet may write out its whole million. */
  fileLines: 1_100_000,
  fileLineLength: 10_000,
  swimmerListRows: 5000,
  /** Sessions, disagreements or unclear punches in one preview. */
  importListed: 300,
  photoBytes: 5 * MB,
  photoPixels: 40_000_000,
  photosPerTicket: 6,
  ticketCostPaise: 1_000_000_000,
  uploadsPerMinute: 120,

  pageSize: 100,
  maxPageSize: 500,
  nameLength: 120,
  noteLength: 2000,

  marksPerSave: 2000,
  reportDays: 3700,

  swimmersPerSave: 500,
  swimmersCompared: 4,
  goalYears: 5,

  batchSlots: 14,
  batchCapacity: 5000,
  batchesPerClosure: 500,
  closureDays: 366,
  scheduleDaysBack: 731,
  activityMetres: 100_000,
  activitySeconds: 24 * 3600,
  watchSwims: 400,
  watchLaps: 10_000,

  planSets: 200,
  planRoundDepth: 3,
  planRows: 400,
  planRowTextLength: 300,
  planLineLength: 700,
  planTextLength: 300_000,
  planMetres: 50_000,
  planAssignees: 500,

  /** Ten lakh rupees. */
  feePaise: 100_000_000,
  feeYearsBack: 5,
  feeYearsAhead: 2,
  gatewayTimeoutMs: 8000,
  paymentLinkDays: 30,
  /** For each academy, in one run of the recurring job. */
  paymentLinksPolled: 50,

  ownFoods: 2000,
  mealItems: 40,
  itemGrams: 5000,
  dietTrendDays: 366,

  codeMinutes: 10,
  triesPerCode: 5,
  codeSendsPerHour: 5,
  wrongCodesPerDay: 20,
  inviteDays: 7,
  wrongInvitesPerHour: 10,
  signInCallsPerNetworkPer10Minutes: 1000,
} as const;
