import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  type Ticket,
  ticketDetails,
  ticketPriority,
  ticketsApi,
  ticketStatus,
} from "@shared/contract/maintenance";
import { LIMITS } from "@shared/limits";
import { Button, Row, Stack } from "@/components";
import {
  ChoiceField,
  FormScreen,
  NumberField,
  SelectField,
  TextField,
  useZodForm,
} from "@/components/form";
import { EquipmentSheet } from "@/components/maintenance/EquipmentSheet";
import { WithTicket } from "@/components/maintenance/WithTicket";
import { PhotosField } from "@/components/PhotoField";
import { useEquipment } from "@/hooks/maintenance";
import { useBatchNames } from "@/hooks/batches";
import { useSave } from "@/hooks/useWrite";
import { toastSaved } from "@/lib/feedback";
import type { ScreenProps } from "@/navigation/routes";

type Props = ScreenProps<"TicketForm">;

function TicketForm({ route, navigation, ticket }: Props & { ticket?: Ticket }): ReactElement {
  const { t } = useTranslation("upkeep");
  const form = useZodForm(
    ticketDetails,
    ticket ?? {
      issue: "",
      priority: "med",
      status: "open",
      batchId: route.params?.batchId ?? null,
    },
  );
  const { control } = form;
  const photos = useController({ control, name: "photoUrls" }).field;
  const [addingEquipment, setAddingEquipment] = useState(false);
  const equipment = useEquipment().items.map(({ id, name, location }) => ({
    value: id,
    label: name,
    hint: location,
  }));
  const batches = [...useBatchNames()].map(([value, label]) => ({ value, label }));
  const create = useSave(ticketsApi.create);
  const update = useSave(ticketsApi.update);
  return (
    <FormScreen
      title={t(ticket ? "ticket.edit" : "ticket.new")}
      submitLabel={t("ticket.save")}
      form={form}
      onSubmit={async (body) => {
        const label = t("ticket.change", { issue: body.issue });
        const saved = await (ticket
          ? update({ id: ticket.id, body, label })
          : create({ body, label }));
        toastSaved(saved, t("ticket.saved"));
        navigation.goBack();
      }}
    >
      <Stack gap="xs">
        <SelectField
          control={control}
          name="equipmentId"
          label={t("equipment.title")}
          options={equipment}
          emptyMessage={t("equipment.empty")}
        />
        <Row>
          <Button
            small
            variant="text"
            icon="plus"
            label={t("equipment.add")}
            onPress={() => setAddingEquipment(true)}
          />
        </Row>
      </Stack>
      <TextField control={control} name="issue" label={t("ticket.issue")} multiline />
      <ChoiceField
        control={control}
        name="priority"
        label={t("ticket.priority")}
        options={ticketPriority.options.map((value) => ({ value, label: t(`priority.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="status"
        label={t("ticket.status")}
        options={ticketStatus.options.map((value) => ({ value, label: t(`status.${value}`) }))}
      />
      <NumberField
        control={control}
        name="costPaise"
        label={t("ticket.cost")}
        unit="₹"
        scale={100}
        decimal
        optional
      />
      <SelectField
        control={control}
        name="batchId"
        label={t("ticket.batch")}
        options={[{ value: null, label: t("ticket.allBatches") }, ...batches]}
      />
      <PhotosField
        label={t("ticket.photos")}
        max={LIMITS.photosPerTicket}
        value={photos.value}
        onChange={photos.onChange}
      />
      {addingEquipment && (
        <EquipmentSheet
          onAdded={(id) =>
            form.setValue("equipmentId", id, { shouldDirty: true, shouldValidate: true })
          }
          onClose={() => setAddingEquipment(false)}
        />
      )}
    </FormScreen>
  );
}

export default function TicketFormScreen(props: Props): ReactElement {
  const ticketId = props.route.params?.ticketId;
  if (!ticketId) return <TicketForm {...props} />;
  return (
    <WithTicket ticketId={ticketId}>
      {(ticket) => <TicketForm {...props} ticket={ticket} />}
    </WithTicket>
  );
}
