import { invoicesApi } from "@shared/contract/fees";
import { shareFile } from "@/lib/device/files";
import { toastFailure } from "@/lib/feedback";
import { useOnlineCall } from "./useWrite";

/** Hands every invoice to the share sheet, or the browser's downloads, as a CSV. */
export function useInvoicesExport(): { share: () => void; busy: boolean } {
  const csv = useOnlineCall(invoicesApi.csv);
  const share = async (): Promise<void> =>
    shareFile({ name: "invoices.csv", mimeType: "text/csv", content: await csv.mutateAsync({}) });
  return { share: () => void share().catch(toastFailure), busy: csv.isPending };
}
