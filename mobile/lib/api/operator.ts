import type { Client } from "./client";
import type { Operator } from "./types";

export function fetchOperator(client: Client): Promise<Operator> {
  return client.get("/operator");
}
