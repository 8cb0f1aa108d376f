import { useCallback, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from "react";

import { Button, Callout, ChoiceCard, Column, Skeleton, TextField } from "@/components/ui";
import { searchTaxOffices } from "@/lib/api/submissions";
import { describeFilingProblem, findFilingProblem } from "@/lib/filing/problems";
import { useAnswer } from "@/lib/hooks/useAnswer";
import { useCheckedAdvance } from "@/lib/hooks/useCheckedAdvance";
import { useDebouncedValue } from "@/lib/hooks/useDebouncedValue";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";
import { parseFieldInput } from "@/lib/input/fields";
import type { Field } from "@/lib/interview/types";
import { getFieldLabel } from "@/lib/returns/descriptions";

import { QuestionLayout, type PageProps } from "./QuestionLayout";

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;

interface OfficeResultsProps {
  search: string;
  selectedNumber: unknown;
  onSelect: (officeNumber: string) => void;
}

function OfficeResults({ search, selectedNumber, onSelect }: OfficeResultsProps): ReactElement {
  const { t } = useText();
  const { client } = useEnvironment();
  const { result, errorCode } = useRequest(useCallback(() => searchTaxOffices(client, search), [client, search]));
  if (errorCode) return <Callout tone="info" icon="cloud-offline-outline" text={t("offices.unavailable")} />;
  if (!result) return <Skeleton rowCount={1} />;
  if (result.length === 0) return <Callout tone="info" icon="search-outline" text={t("offices.empty")} />;
  return (
    <Column gap="sm">
      {result.map(({ number, name, street, city }) => (
        <ChoiceCard
          key={number}
          role="radio"
          label={t("offices.name", { name })}
          description={`${number} · ${street}, ${city}`}
          isSelected={number === selectedNumber}
          onPress={() => onSelect(number)}
        />
      ))}
    </Column>
  );
}

interface OfficeSearchHandle {
  submitText: () => void;
}

interface OfficeSearchProps extends PageProps {
  field: Field;
  onSaved: () => void;
  ref: Ref<OfficeSearchHandle>;
}

/** One input for both a search and the office's number. It starts with the filer's postcode. */
function OfficeSearch({ view, navigation, field, onSaved, ref }: OfficeSearchProps): ReactElement {
  const { t } = useText();
  const [savedNumber, saveNumber] = useAnswer(view, navigation.step, field);
  const [text, setText] = useState(String(savedNumber ?? view.visibleAnswers.address?.postalCode ?? ""));
  const [isChoiceMissing, setIsChoiceMissing] = useState(false);
  const search = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const problem = text === savedNumber ? findFilingProblem(view, field.path) : undefined;

  function selectOffice(officeNumber: string): void {
    saveNumber(officeNumber);
    onSaved();
  }

  function submitText(): void {
    const { value } = parseFieldInput(text, field, view.year);
    if (typeof value === "string") selectOffice(value);
    else setIsChoiceMissing(true);
  }

  function changeText(newText: string): void {
    setText(newText);
    setIsChoiceMissing(false);
  }

  useImperativeHandle(ref, () => ({ submitText }));
  return (
    <>
      <TextField
        label={getFieldLabel(navigation.step, field, t)}
        placeholder={t("offices.placeholder")}
        value={text}
        error={isChoiceMissing ? t("offices.choiceMissing") : problem && describeFilingProblem(problem, t)}
        maxLength={MAX_SEARCH_LENGTH}
        enterKeyHint="search"
        onChangeText={changeText}
      />
      {!!search && !problem && <OfficeResults search={search} selectedNumber={savedNumber} onSelect={selectOffice} />}
    </>
  );
}

export function OfficePage({ field, ...props }: PageProps & { field: Field }): ReactElement {
  const { t } = useText();
  const advance = useCheckedAdvance(props.view.id, props.navigation);
  const searchRef = useRef<OfficeSearchHandle>(null);
  const footer = (
    <Button
      label={t("common.continue")}
      isLoading={advance.isRunning}
      onPress={() => searchRef.current?.submitText()}
    />
  );
  return (
    <QuestionLayout {...props} footer={footer}>
      <OfficeSearch {...props} ref={searchRef} field={field} onSaved={advance.run} />
    </QuestionLayout>
  );
}
