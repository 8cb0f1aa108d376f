import type { Client } from "./client";
import type { Deadline } from "./types";

export function fetchDeadlines(client: Client): Promise<Deadline[]> {
  return client.get("/deadlines");
}
