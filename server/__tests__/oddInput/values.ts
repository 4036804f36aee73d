const cursorOf = (values) => Buffer.from(JSON.stringify(values)).toString("base64url");

export const UNKNOWN_ID = "abcdef00-0000-4000-8000-000000000000";

export const WRONG_TYPES = [undefined, null, true, false, 7, "7", [], [[1]], [null], {}, { a: 1 }];

export const ODD_TEXT = [
  "",
  " \t\n",
  "a\0b",
  "\ud800",
  "🏊‍♀️ தமிழ் \u202e\ufeffİß",
  `'";-- <b>&amp;</b> =1+1 $1 ?`,
  "%_\\",
  "__proto__",
  "constructor",
  "a\r\nb: c",
];

export const ODD_NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308];

const DAYS = ["1900-01-01", "1969-12-31", "2024-02-29", "2026-06-02", "2199-12-31"];

/** Values that look right for a kind of text, and lie at or just past its ends. */
export const NEAR_MISSES = {
  uuid: [UNKNOWN_ID, UNKNOWN_ID.toUpperCase(), "00000000-0000-0000-0000-000000000000"],
  date: [...DAYS, "0000-01-01", "2026-02-30", "9999-12-31"],
  "date-time": [
    "0000-01-01T00:00:00+23:59",
    "1969-12-31T23:59:59.999999999Z",
    "2026-02-30T05:30:00Z",
    "2026-06-01T05:30+05:30",
    "9999-12-31T23:59:59-23:59",
  ],
  email: ["o'neil+x@example.com", `${"a".repeat(300)}@example.com`, "a@example.com\r\nBcc: b"],
  pattern: ["1900-01", "2199-12", "00:00", "23:59", "24:00", "000000", `/media/${UNKNOWN_ID}`],
  cursor: [
    "not a cursor",
    cursorOf({ a: 1 }),
    ...["x", "\ud800", 0.5, 1e308].flatMap((value) =>
      [1, 2, 3].map((length) => cursorOf(Array(length).fill(value))),
    ),
  ],
  event: ["0 free", "99999999999 free", "1500 fly", "50 constructor"],
  columns: ["id:99,dateTime:98", "id:0,dateTime:0", "constructor:1", "name:99,dob:0"],
};

export const ODD_PATH_IDS = [
  UNKNOWN_ID,
  "%00",
  "%ED%A0%80",
  "%E0%A4%A",
  "%F0%9F%8F%8A",
  "'%20or%201=1--",
  "__proto__",
  "..%2F..%2Fsecret",
  "x".repeat(5000),
];

export const ODD_QUERIES = ["%", "a=%00", "a=%ED%A0%80", "__proto__=1&constructor[a]=1", "=&&="];

const JSON_TYPE = { "Content-Type": "application/json" };
const multipart = { "Content-Type": "multipart/form-data; boundary=b" };
const part = (disposition, end = "\r\n--b--\r\n") =>
  `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n10001,2026-05-29 05:30${end}`;

/** Whole bodies, by name: the bytes and their headers. */
export const ODD_BODIES = {
  none: [undefined, {}],
  empty: ["", JSON_TYPE],
  "cut short": ['{"name":"As', JSON_TYPE],
  "a bare null": ["null", JSON_TYPE],
  "an infinite number": ['{"amountPaise":1e999}', JSON_TYPE],
  "a prototype key": ['{"__proto__":{"id":1},"constructor":{"prototype":1}}', JSON_TYPE],
  "a NUL key": ['{"\\u0000":1}', JSON_TYPE],
  "100,000 lists deep": ["[".repeat(100_000) + "]".repeat(100_000), JSON_TYPE],
  "100,000 objects deep": [`${'{"a":'.repeat(100_000)}1${"}".repeat(100_000)}`, JSON_TYPE],
  "over the size limit": [JSON.stringify({ name: "x".repeat(1_100_000) }), JSON_TYPE],
  "broken UTF-8": [Buffer.from('{"name":"\xff\xfe\xc0"}', "latin1"), JSON_TYPE],
  "an unknown charset": ["{}", { "Content-Type": "application/json; charset=klingon" }],
  "broken gzip": ["{}", { ...JSON_TYPE, "Content-Encoding": "gzip" }],
  "broken brotli": ["{}", { ...JSON_TYPE, "Content-Encoding": "br" }],
  "a form": ["name=Asha", { "Content-Type": "application/x-www-form-urlencoded" }],
  "multipart with no boundary": ["x", { "Content-Type": "multipart/form-data" }],
  "multipart cut short": [part('name="file"; filename="a.csv"', ""), multipart],
  "multipart with another field": [part('name="a[b][999999999]"'), multipart],
  "an odd file name": [
    part(`name="file"; filename*=utf-8''%00${"x".repeat(119)}%F0%9F%8F%8A`),
    multipart,
  ],
};

export const ODD_HEADERS = [
  { Authorization: "Bearer a.b.c" },
  { "Idempotency-Key": "k".repeat(201) },
  { "Idempotency-Key": "\xff'%_" },
  { "X-Token-Store": "cookie", Cookie: "refresh_token=%00%E0%A4%A" },
];
