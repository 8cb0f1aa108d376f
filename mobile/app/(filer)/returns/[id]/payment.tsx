import type { ReactElement } from "react";

import { PaymentScreen } from "@/components/payment/PaymentScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function PaymentRoute(): ReactElement {
  return <ReturnRoute screen={PaymentScreen} allowsLocked />;
}
