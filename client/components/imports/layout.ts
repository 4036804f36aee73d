import type { FileKind } from "./readers";

export interface ColumnField {
  role: string;
  label: string;
  required: boolean;
}

/** What one kind of file holds. */
export interface FileLayout {
  kind: FileKind;
  fields: ColumnField[];
}

export const fileLayout = <Role extends string>(
  kind: FileKind,
  { needed, optional }: Record<"needed" | "optional", readonly Role[]>,
  labelOf: (role: Role) => string,
): FileLayout => ({
  kind,
  fields: [...needed, ...optional].map((role) => ({
    role,
    label: labelOf(role),
    required: needed.includes(role),
  })),
});
