import dayjs from "dayjs";

import { applyPendingEdits, listDifferingReturns, parseProfileInput } from "@/lib/account/profile";
import type { User } from "@/lib/api/types";
import type { ReturnView } from "@/lib/returns/view";
import type { CachedReturn } from "@/lib/store/accountStore";

function createView(status: ReturnView["status"]): ReturnView {
  return { status, visibleAnswers: { taxpayer: { firstName: "Erika", lastName: "Gabler" } } } as ReturnView;
}

function createCachedReturn(path: string, value: string | null): CachedReturn {
  return { pendingEdits: [{ type: "set", path, value }] } as CachedReturn;
}

it.each([
  ["birthDate", "1.2.1990", "1990-02-01"],
  ["taxId", "86 095 742 719", "86095742719"],
  ["iban", "de89 3704 0044 0532 0130 00", "DE89370400440532013000"],
  ["lastName", " ", null],
] as const)("parses the %s %j", (name, text, value) => {
  expect(parseProfileInput(name, text)).toEqual({ value });
});

it("refuses today as a birth date", () => {
  expect(parseProfileInput("birthDate", dayjs().format("DD.MM.YYYY")).error?.key).toBe("pastDate");
});

it("lists only the fields in which an answer and a filled value differ", () => {
  const profile = { firstName: null, lastName: "Mustermann", taxId: "86095742719" };
  expect(listDifferingReturns([createView("draft")], profile)[0].fieldNames).toEqual(["lastName"]);
});

it("does not list a locked return", () => {
  expect(listDifferingReturns([createView("submitted")], { lastName: "Mustermann" })).toEqual([]);
});

it.each([
  ["taxpayer.lastName", "Mustermann", "Mustermann"],
  ["spouse.lastName", "Mustermann", "Gabler"],
  ["taxpayer.lastName", null, "Gabler"],
])("with a pending edit of %s to %s, shows the last name %s", (path, value, expectedName) => {
  const profile = applyPendingEdits({ lastName: "Gabler" } as User, [createCachedReturn(path, value)]);
  expect(profile.lastName).toBe(expectedName);
});
