// The answers of a single employee in 2026, typed the way people type them. They give a refund of €599.
import type { AppDriver } from "./AppDriver";

export async function startReturn(app: AppDriver): Promise<void> {
  await app.selectOption("checkbox", "situations.employment");
  await app.pressButton("eligibility.start", { year: 2026 });
}

export async function answerPersonalSection(app: AppDriver, circumstances: string[] = []): Promise<void> {
  await app.answerChoice("maritalStatus", "single");
  await app.answerChoice("federalState", "HH");
  await app.answerChoice("religion", "none");
  await app.answerMultiChoice("circumstances", circumstances);
}

export async function answerWageAndTax(app: AppDriver, wageTax = "7.290,00"): Promise<void> {
  await app.answerInputs("employerName", { employerName: "Nordlicht GmbH" });
  await app.answerInputs("grossWage", { printedGrossWageCents: "52.000" });
  await app.answerInputs("withheldTaxes", { wageTaxCents: wageTax });
}

export async function finishEmploymentSection(app: AppDriver): Promise<void> {
  await app.answerInputs("pensionContributions", { pensionEmployerCents: "4836", pensionEmployeeCents: "4,836.00" });
  await app.answerInputs("healthContributions", {
    healthInsuranceCents: "4 550,00 €",
    careInsuranceCents: "1248",
    unemploymentInsuranceCents: "676,-",
  });
  await app.answerChoice("taxClass", "I");
  await app.answerMultiChoice("furtherLines");
}

export async function answerExpensesSection(app: AppDriver): Promise<void> {
  await app.answerChoice("healthInsuranceType", "none");
  await app.answerCollection("commutes", true);
  await app.answerInputs("commuteRoute", { distanceKm: "28,4", dayCount: "150" });
  await app.answerChoice("transportMode", "car");
  await app.confirmList("commutes");
  await app.answerInputs("homeOffice", { homeOfficeDayCount: "70" });
  await app.answerCollection("workExpenses", true);
  await app.answerChoice("expenseCategory", "equipment");
  await app.answerInputs("expenseAmount", { label: "Laptop", amountCents: "1149" });
  await app.answerChoice("equipmentKind", "computer");
  await app.confirmList("workExpenses");
  await app.answerMultiChoice("topics");
}

export async function answerIdentitySection(app: AppDriver, { hasJob = true } = {}): Promise<void> {
  await app.answerMultiChoice("filingDuty");
  await app.answerInputs("name", {
    firstName: "Erika",
    lastName: "Mustermann",
    birthDate: "1.2.1990",
    birthCity: "Berlin",
    nationality: "deutsch",
  });
  await app.answerInputs("taxId", { taxId: "86 095 742 719" });
  if (hasJob) {
    await app.answerInputs("workplace", { workplaceAddress: "Hafenstraße 1, 21079 Hamburg" });
    await app.expectQuestion("otherDesk");
    await app.selectOption("radio", "common.yes");
  }
  await app.answerInputs("address", { street: "Heidestraße", houseNumber: "17", postalCode: "20095", city: "Hamburg" });
  await app.answerInputs("taxNumber", { taxNumber: "41/815/08154" });
  await app.answerInputs("iban", { iban: "de89 3704 0044 0532 0130 00" });
}

export async function answerInterview(app: AppDriver, wageTax?: string): Promise<void> {
  await answerPersonalSection(app);
  await answerWageAndTax(app, wageTax);
  await finishEmploymentSection(app);
  await answerExpensesSection(app);
  await answerIdentitySection(app);
}
