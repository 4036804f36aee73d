import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { id, note } from "@shared/contract/fields";
import {
  cancelForm,
  moveForm,
  type Session,
  type SessionEdit,
  sessionsApi,
} from "@shared/contract/sessions";
import { DateField, FormSheet, TextField, useZodForm } from "@/components/form";
import { useOnlineCall, useSave } from "@/hooks/useWrite";
import { toastSaved } from "@/lib/feedback";
import { confirmChange } from "./confirmChange";
import { CoachField, HoursFields } from "./fields";
import { whenOf } from "./wording";

interface Props {
  session: Session;
  onClose: () => void;
}

type Outcome = "cancelled" | "restored" | "moved" | "started" | "saved";

/** Saves a change to a session, first naming any clash that it brings. */
export function useSessionEdit({
  session,
  onClose,
}: Props): (body: SessionEdit, outcome: Outcome) => Promise<void> {
  const { t } = useTranslation("schedule");
  const save = useSave(sessionsApi.update);
  const preview = useOnlineCall(sessionsApi.preview);
  return async (body, outcome) => {
    if (body.date || body.substituteUid || outcome === "restored") {
      const asked = preview.mutateAsync({ body: { ...session, ...body } });
      if (!(await confirmChange(asked))) return;
    }
    const done = t(`session.${outcome}`);
    const label = `${done}: ${session.batchName}, ${whenOf(session)}`;
    toastSaved(await save({ id: session.id, body, label }), done);
    onClose();
  };
}

function CancelSheet(props: Props): ReactElement {
  const { t } = useTranslation("schedule");
  const form = useZodForm(cancelForm, { reason: "" });
  const edit = useSessionEdit(props);
  return (
    <FormSheet
      title={t("session.cancel")}
      submitLabel={t("session.confirmCancel")}
      form={form}
      onClose={props.onClose}
      onSubmit={(body) => edit({ ...body, status: "cancelled" }, "cancelled")}
    >
      <TextField control={form.control} name="reason" label={t("field.reason")} hint={t("told")} />
    </FormSheet>
  );
}

function MoveSheet(props: Props): ReactElement {
  const { t } = useTranslation("schedule");
  const { date, start, end } = props.session;
  const form = useZodForm(moveForm, { date, start, end });
  const edit = useSessionEdit(props);
  return (
    <FormSheet
      title={t("session.move")}
      form={form}
      onClose={props.onClose}
      onSubmit={(body) => edit(body, "moved")}
    >
      <DateField control={form.control} name="date" label={t("field.date")} hint={t("told")} />
      <HoursFields control={form.control} start="start" end="end" />
    </FormSheet>
  );
}

const substituteForm = z.object({ substituteUid: id.nullable() });

function SubstituteSheet(props: Props): ReactElement {
  const { t } = useTranslation("schedule");
  const form = useZodForm(substituteForm, { substituteUid: props.session.substituteUid });
  const edit = useSessionEdit(props);
  return (
    <FormSheet
      title={t("session.substitute")}
      form={form}
      onClose={props.onClose}
      onSubmit={(body) => edit(body, "saved")}
    >
      <CoachField
        control={form.control}
        name="substituteUid"
        label={t("field.coach")}
        noneLabel={t("field.usualCoach")}
      />
    </FormSheet>
  );
}

const noteForm = z.object({ note });

function NoteSheet(props: Props): ReactElement {
  const { t } = useTranslation("schedule");
  const form = useZodForm(noteForm, { note: props.session.note });
  const edit = useSessionEdit(props);
  return (
    <FormSheet
      title={t("session.note")}
      form={form}
      onClose={props.onClose}
      onSubmit={(body) => edit(body, "saved")}
    >
      <TextField
        control={form.control}
        name="note"
        label={t("field.note")}
        hint={t("field.noteHint")}
        multiline
      />
    </FormSheet>
  );
}

export const SESSION_SHEETS = {
  move: MoveSheet,
  substitute: SubstituteSheet,
  note: NoteSheet,
  cancel: CancelSheet,
};
