// The profile's fields are catalog fields, so Settings parses and formats them as the interview does.
import dayjs from "dayjs";

import type { Schemas, User } from "@/lib/api/types";
import { CATALOG } from "@/lib/generated/catalog";
import { PROFILE_ANSWER_PATHS } from "@/lib/generated/limits";
import { parseFieldInput, type ParsedInput } from "@/lib/input/fields";
import { getAnswer, getFieldName } from "@/lib/interview/paths";
import type { Field } from "@/lib/interview/types";
import { isLocked } from "@/lib/returns/status";
import type { ReturnView } from "@/lib/returns/view";
import type { CachedReturn } from "@/lib/store/accountStore";

export type ProfileFieldName = Exclude<keyof Schemas["UpdateProfileRequest"], "overwrittenReturnIds">;
export type Profile = Partial<Pick<User, ProfileFieldName>>;

/** Each group is one row of Settings and one form. */
export const PROFILE_GROUPS = {
  name: ["firstName", "lastName", "birthDate"],
  taxId: ["taxId"],
  iban: ["iban"],
} satisfies Record<string, ProfileFieldName[]>;

export type ProfileGroup = keyof typeof PROFILE_GROUPS;

export const PROFILE_FIELDS = Object.fromEntries(
  CATALOG.sections
    .flatMap(({ entries }) => entries.flatMap((entry) => (entry.type === "page" ? entry.fields : [])))
    .filter(({ path }) => PROFILE_ANSWER_PATHS.includes(path))
    .map((field) => [getFieldName(field.path), field]),
) as Record<ProfileFieldName, Field>;

export interface DifferingReturn {
  view: ReturnView;
  fieldNames: ProfileFieldName[];
}

export function parseProfileInput(name: ProfileFieldName, text: string): ParsedInput {
  const today = dayjs();
  const input = parseFieldInput(text, PROFILE_FIELDS[name], today.year());
  const isNotPast = name === "birthDate" && !!input.value && !today.isAfter(String(input.value), "day");
  return isNotPast ? { error: { key: "pastDate" } } : input;
}

/** Shows what was typed in an interview before the server has received it. */
export function applyPendingEdits(user: User, cachedReturns: CachedReturn[]): Profile {
  const entries = cachedReturns
    .flatMap(({ pendingEdits }) => pendingEdits)
    .flatMap((edit) =>
      edit.type === "set" && edit.value && PROFILE_ANSWER_PATHS.includes(edit.path)
        ? [[getFieldName(edit.path), edit.value]]
        : [],
    );
  return { ...user, ...Object.fromEntries(entries) };
}

/** Returns the editable returns that hold another answer than a non-empty value of profile. */
export function listDifferingReturns(views: ReturnView[], profile: Profile): DifferingReturn[] {
  const filledNames = (Object.keys(profile) as ProfileFieldName[]).filter((name) => profile[name]);
  return views
    .filter((view) => !isLocked(view))
    .map((view) => ({
      view,
      fieldNames: filledNames.filter((name) => {
        const answer = getAnswer(view.visibleAnswers, PROFILE_FIELDS[name].path);
        return !!answer && answer !== profile[name];
      }),
    }))
    .filter(({ fieldNames }) => fieldNames.length > 0);
}

/** Changes whenever the server has stored an answer that also changes the profile. */
export function getProfileVersion(cachedReturns: CachedReturn[]): string {
  return cachedReturns
    .map(({ serverCopy }) => PROFILE_ANSWER_PATHS.map((path) => getAnswer(serverCopy.answers, path)))
    .join();
}
