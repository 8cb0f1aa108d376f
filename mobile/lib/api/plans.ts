import type { Client } from "./client";
import type { Plan, Schemas, TaxReturn } from "./types";

export function fetchPlans(client: Client, taxReturnId: string): Promise<Plan[]> {
  return client.get(`/returns/${taxReturnId}/plans`);
}

export function selectPlan(
  client: Client,
  taxReturnId: string,
  body: Schemas["SelectPlanRequest"],
): Promise<TaxReturn> {
  return client.put(`/returns/${taxReturnId}/plan`, body);
}

export function leavePlan(client: Client, taxReturnId: string): Promise<TaxReturn> {
  return client.delete(`/returns/${taxReturnId}/plan`);
}
