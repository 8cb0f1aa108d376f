import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";
import { createStore, type StoreApi } from "zustand";

import type { Answers } from "@/lib/api/types";
import { describeInputError, formatFieldInput, parseFieldInput, type ParsedInput } from "@/lib/input/fields";
import { getLimit } from "@/lib/interview/completeness";
import { prependItemCreation, type Edit } from "@/lib/interview/edits";
import { getAnswer, getFieldName, resolvePath, setAnswer } from "@/lib/interview/paths";
import { findPrefill } from "@/lib/interview/prefills";
import type { Field, Step } from "@/lib/interview/types";
import { createReturnView, type ReturnView } from "@/lib/returns/view";
import { updateCachedReturn } from "@/lib/store/accountStore";

import { useAccount } from "./useAccount";
import { useText } from "./useText";

/** The text of each input, by field name. */
type Texts = Record<string, string>;

export interface QuestionFormState {
  texts: Texts;
  /** By field name. An input shows its error only once it is touched. */
  touched: Record<string, boolean>;
}

export interface QuestionForm {
  /** Each input subscribes to its own part, so that a keystroke does not render the page. */
  formStore: StoreApi<QuestionFormState>;
  /** Returns the answers with the valid texts applied, before they are saved. */
  applyTexts: (texts: Texts) => Answers;
  findError: (texts: Texts, field: Field) => string | undefined;
  changeText: (field: Field, text: string) => void;
  finishEditing: (field: Field) => void;
  saveInputs: () => void;
  /** Saves the inputs and calls onComplete, or returns the first invalid field. */
  submitInputs: () => Field | undefined;
}

/**
 * The form of a page with typed answers. Inputs are saved when they lose focus, when the page closes and when the app
 * goes to the background. Invalid text is kept apart from the answers and shown again on the next visit.
 */
export function useQuestionForm(view: ReturnView, step: Step, onComplete: () => void): QuestionForm {
  const { t, language } = useText();
  const { store, sync } = useAccount();
  const fields = step.visibleFields;
  const getPath = (field: Field): string => resolvePath(field.path, step.itemId);
  const getText = (texts: Texts, field: Field): string => texts[getFieldName(field.path)] ?? "";
  const parseText = (texts: Texts, field: Field): ParsedInput =>
    parseFieldInput(getText(texts, field), field, view.year);
  const mapFields = <Value>(getValue: (field: Field) => Value): Record<string, Value> =>
    Object.fromEntries(fields.map((field) => [getFieldName(field.path), getValue(field)]));

  function applyTexts(texts: Texts): Answers {
    return fields.reduce(
      (answers, field) => setAnswer(answers, getPath(field), parseText(texts, field).value ?? undefined),
      view.answers,
    );
  }

  function findError(texts: Texts, field: Field): string | undefined {
    const { value, error } = parseText(texts, field);
    if (error) return describeInputError(error, t);
    if (value === null) {
      return field.defaultValue === null
        ? t(field.kind === "money" ? "validation.amountRequired" : "validation.required")
        : undefined;
    }
    const limit = field.limitPath ? getLimit(field, step.itemId, applyTexts(texts)) : undefined;
    if (limit === undefined || (value as typeof limit) <= limit) return undefined;
    return t(`validation.limits.${getFieldName(field.limitPath ?? "")}`, { limit });
  }

  function readTexts(): Texts {
    return mapFields(
      (field) =>
        formatFieldInput(getAnswer(view.answers, getPath(field)), field, language) ||
        (view.invalidTexts[getPath(field)] ?? ""),
    );
  }

  /** A prefill differs from the saved text, so it is saved like typed text. */
  function addPrefills(texts: Texts): Texts {
    return mapFields((field) => getText(texts, field) || (findPrefill(field, view.answers) ?? ""));
  }

  const [initialTexts] = useState(readTexts);
  const [formStore] = useState(() => {
    const texts = addPrefills(initialTexts);
    return createStore<QuestionFormState>(() => ({
      texts,
      touched: mapFields((field) => getText(texts, field) !== ""),
    }));
  });
  const savedTextsRef = useRef(initialTexts);

  /** Saves only what the user changed, so that an answer from another device is not overwritten. */
  function saveInputs(): void {
    const { texts } = formStore.getState();
    const changedFields = fields.filter((field) => getText(texts, field) !== getText(savedTextsRef.current, field));
    savedTextsRef.current = texts;
    // The page also closes because another device has deleted the return.
    if (changedFields.length === 0 || !(view.id in store.getState().returnsById)) return;

    const { answers, invalidTexts: storedTexts } = createReturnView(store.getState().returnsById[view.id]);
    const invalidTexts = { ...storedTexts };
    const edits: Edit[] = [];
    for (const field of changedFields) {
      const path = getPath(field);
      // Invalid text clears the answer: the user has replaced it, so it must not be filed unnoticed.
      const { value = null, error } = parseText(texts, field);
      invalidTexts[path] = error ? getText(texts, field) : undefined;
      if (value !== (getAnswer(answers, path) ?? null)) edits.push({ type: "set", path, value });
    }
    // Each change to the store encrypts and writes all of it.
    if (changedFields.some((field) => invalidTexts[getPath(field)] !== storedTexts[getPath(field)])) {
      updateCachedReturn(store, view.id, () => ({ invalidTexts }));
    }
    sync.saveEdits(view.id, prependItemCreation(step, answers, edits));
  }

  function submitInputs(): Field | undefined {
    const { texts } = formStore.getState();
    formStore.setState({ touched: mapFields(() => true) });
    const invalidField = fields.find((field) => findError(texts, field));
    if (invalidField) return invalidField;
    formStore.setState({
      texts: mapFields(
        (field) => getText(texts, field).trim() || formatFieldInput(field.defaultValue, field, language),
      ),
    });
    saveInputs();
    onComplete();
  }

  // A screen above this one can change the same answers.
  const reloadTexts = useEffectEvent(() => {
    savedTextsRef.current = readTexts();
    formStore.setState({ texts: addPrefills(savedTextsRef.current) });
  });
  const saveLatestInputs = useEffectEvent(saveInputs);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    reloadTexts();
    const subscription = AppState.addEventListener("change", () => saveLatestInputs());
    return () => {
      subscription.remove();
      saveLatestInputs();
    };
  }, [isFocused]);

  function changeText(field: Field, text: string): void {
    formStore.setState(({ texts }) => ({ texts: { ...texts, [getFieldName(field.path)]: text } }));
  }

  /** Replaces valid text with the value as it was understood. */
  function finishEditing(field: Field): void {
    const { texts, touched } = formStore.getState();
    const { value, error } = parseText(texts, field);
    if (!error) changeText(field, formatFieldInput(value, field, language));
    if (value !== null) formStore.setState({ touched: { ...touched, [getFieldName(field.path)]: true } });
    saveInputs();
  }

  return { formStore, applyTexts, findError, changeText, finishEditing, saveInputs, submitInputs };
}
