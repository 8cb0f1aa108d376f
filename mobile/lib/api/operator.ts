import type { Client } from "./client";
import type { Schemas } from "./types";

export function fetchOperator(client: Client): Promise<Schemas["OperatorResponse"]> {
  return client.get("/operator");
}
