export const RECEIPT_TYPE = { figure: "30pt", heading: "18pt", body: "11pt", small: "9pt" };
