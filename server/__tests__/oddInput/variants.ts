import { z } from "zod";
import { NEAR_MISSES, ODD_NUMBERS, ODD_TEXT, WRONG_TYPES } from "./values";

// Rounds hold rounds, and the inner ones have no new field.
const DEEPEST = 4;

export const describeSchema = (schema) =>
  schema && z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });

const branchesOf = (schema) => (schema.anyOf ?? schema.oneOf)?.flatMap(branchesOf) ?? [schema];
const brief = (value) => {
  const text = JSON.stringify(value) ?? "left out";
  return text.length > 60 ? `${text.slice(0, 40)}… (${text.length})` : text;
};

/** A value that fits the schema, with only its required fields. `known` gives values by name. */
export function sample(schema, known, name = "") {
  if (name in known) return known[name];
  const [first] = branchesOf(schema);
  if ("const" in first) return first.const;
  if (first.enum) return first.enum[0];
  if (first.type === "array") return [sample(first.items, known, name.replace(/s$/, ""))];
  if (first.type === "object") {
    return Object.fromEntries(
      (first.required ?? []).map((key) => [key, sample(first.properties[key], known, key)]),
    );
  }
  if (first.type === "string") return known[first.format] ?? "Sample";
  if (first.type === "boolean") return true;
  return Math.min(first.maximum ?? Infinity, Math.max(first.minimum ?? 0, 50));
}

function oddValuesFor(schema, valid, name, known) {
  const { type, format, pattern, minimum, maximum, maxLength = 2000, maxItems = 3000 } = schema;
  if (schema.enum) return [...schema.enum, "constructor"];
  if (type === "integer" || type === "number")
    return [...ODD_NUMBERS, ...[minimum, maximum].filter((end) => end !== undefined)];
  if (type === "array") return [2, maxItems, maxItems + 1].map((n) => Array(n).fill(valid[0]));
  if (type !== "string") return [];
  return [
    ...ODD_TEXT,
    ...["x".repeat(maxLength), "🏊".repeat(maxLength / 2), "x".repeat(maxLength + 1)],
    ...(NEAR_MISSES[name] ?? NEAR_MISSES[format ?? (pattern && "pattern")] ?? []),
    ...(name === "cursor" ? known.realCursors : []),
    // The id of a record of another kind, and one id twice in a list with commas.
    ...(format === "uuid" ? [known.swimmerId, known.batchId] : [`${valid},${valid}`]),
  ];
}

/** Every way to spoil one field of `given`, at any depth, as `[label, the whole value]`. */
export function* variants(schema, given, known, name = "", depth = 0) {
  for (const value of WRONG_TYPES) yield [` = ${brief(value)}`, value];
  for (const [n, branch] of branchesOf(schema).entries()) {
    const valid = (n === 0 ? given : undefined) ?? sample(branch, known, name);
    const tag = n === 0 ? "" : `(${n})`;
    for (const value of oddValuesFor(branch, valid, name, known))
      yield [`${tag} = ${brief(value)}`, value];
    if (depth > DEEPEST) continue;
    if (branch.items) {
      const item = name.replace(/s$/, "");
      for (const [label, value] of variants(branch.items, valid[0], known, item, depth + 1))
        yield [`${tag}[0]${label}`, [value, ...valid.slice(1)]];
    }
    for (const [key, field] of Object.entries(branch.properties ?? {})) {
      for (const [label, value] of variants(field, valid[key], known, key, depth + 1))
        yield [`${tag}.${key}${label}`, { ...valid, [key]: value }];
    }
  }
}
