import { Redirect, useLocalSearchParams } from "expo-router";
import { useFormik } from "formik";
import { useRef, useState, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { bindField, NEXT_FIELD_PROPS } from "@/components/app/formFields";
import { FormScreen, useFormExit } from "@/components/app/FormScreen";
import { getInputProps } from "@/components/interview/inputProps";
import { Callout, Heading, TextField } from "@/components/ui";
import {
  listDifferingReturns,
  parseProfileInput,
  PROFILE_FIELDS,
  PROFILE_GROUPS,
  type Profile,
  type ProfileFieldName,
  type ProfileGroup,
} from "@/lib/account/profile";
import { saveProfile } from "@/lib/api/accounts";
import { showToast } from "@/lib/feedback/showToast";
import { useAccount, useReturnViews } from "@/lib/hooks/useAccount";
import { useAction } from "@/lib/hooks/useAction";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useProfile } from "@/lib/hooks/useProfile";
import { useText } from "@/lib/hooks/useText";
import { insertDateSeparator } from "@/lib/input/dates";
import { describeInputError, formatFieldInput } from "@/lib/input/fields";
import { dropValidFields } from "@/lib/input/requiredText";
import { toggleOption } from "@/lib/interview/options";

import { DifferingReturns } from "./DifferingReturns";

type Texts = Record<string, string>;

function ProfileForm({ group }: { group: ProfileGroup }): ReactElement {
  const { t, language } = useText();
  const { client, sessionStore } = useEnvironment();
  const { sync } = useAccount();
  const views = useReturnViews();
  const profile = useProfile();
  const exit = useFormExit();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const names: ProfileFieldName[] = PROFILE_GROUPS[group];
  const mapFields = <Value,>(getValue: (name: ProfileFieldName) => Value): Record<string, Value> =>
    Object.fromEntries(names.map((name) => [name, getValue(name)]));
  const parseTexts = (texts: Texts): Profile => mapFields((name) => parseProfileInput(name, texts[name]).value);
  const [initialValues] = useState(() =>
    mapFields((name) => formatFieldInput(profile[name], PROFILE_FIELDS[name], language)),
  );

  const saving = useAction(async (texts: Texts) => {
    // A pending edit that arrived later would replace the saved values.
    await Promise.all(views.map(({ id }) => sync.flushEdits(id)));
    const user = await saveProfile(client, { ...parseTexts(texts), overwrittenReturnIds: selectedIds });
    await Promise.all([sessionStore.getState().updateUser(user), sync.refreshAccount()]);
    showToast(t("profile.saved"));
    exit.finish();
  });

  function findError(name: ProfileFieldName, text: string): string | undefined {
    const { error } = parseProfileInput(name, text);
    return error && describeInputError(error, t);
  }

  const formik = useFormik<Texts>({
    initialValues,
    validate: (texts) => dropValidFields(mapFields((name) => findError(name, texts[name]))),
    onSubmit: (texts) => saving.run(texts),
  });

  /** Replaces valid text with the value as it was understood. */
  function finishEditing(name: ProfileFieldName): void {
    const { value, error } = parseProfileInput(name, formik.values[name]);
    if (!error) void formik.setFieldValue(name, formatFieldInput(value, PROFILE_FIELDS[name], language));
  }

  return (
    <FormScreen title={t("profile.header")} submitLabel={t("profile.save")} action={saving} form={formik} exit={exit}>
      <Heading title={t(`profile.groups.${group}.title`)} text={t(`profile.groups.${group}.text`)} />
      {names.map((name, index) => (
        <TextField
          key={name}
          ref={(input) => void (inputsRef.current[index] = input)}
          {...getInputProps(PROFILE_FIELDS[name])}
          {...bindField(formik, name)}
          {...(index < names.length - 1 ? NEXT_FIELD_PROPS : { enterKeyHint: "done" })}
          onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
          label={t(`profile.fields.${name}`)}
          placeholder={name === "birthDate" ? t("profile.datePlaceholder") : undefined}
          onChangeText={(text) =>
            void formik.setFieldValue(name, name === "birthDate" ? insertDateSeparator(text) : text)
          }
          onBlur={() => finishEditing(name)}
        />
      ))}
      <DifferingReturns
        returns={listDifferingReturns(views, parseTexts(formik.values))}
        selectedIds={selectedIds}
        onToggle={(id) => setSelectedIds(toggleOption(selectedIds, id))}
      />
      <Callout tone="info" icon="lock-closed-outline" text={t("profile.reuseHint")} />
    </FormScreen>
  );
}

export function ProfileScreen(): ReactElement {
  const { group } = useLocalSearchParams<{ group: ProfileGroup }>();
  return Object.keys(PROFILE_GROUPS).includes(group) ? <ProfileForm group={group} /> : <Redirect href="/settings" />;
}
