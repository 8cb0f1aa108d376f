import { Redirect, useLocalSearchParams, useRouter } from "expo-router";
import { useFormik } from "formik";
import { useRef, useState, type ReactElement } from "react";

import { DiscardGuard } from "@/components/app/DiscardGuard";
import { describeInvalidForm } from "@/components/app/formFields";
import { Button, ConfirmationSheet, ErrorCallout, IconButton, Screen } from "@/components/ui";
import { createAssetInputs, parseAssetInputs, type AssetInputs, type AssetTexts } from "@/lib/business/assetForm";
import { getBusinessPath, NEW_ASSET_ID } from "@/lib/business/routes";
import { useAccount } from "@/lib/hooks/useAccount";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useText } from "@/lib/hooks/useText";
import type { Edit } from "@/lib/interview/edits";
import { isLocked } from "@/lib/returns/status";

import { AssetFields } from "./AssetFields";
import type { BusinessScreenProps } from "./BusinessRoute";

export function AssetScreen({ view, entry }: BusinessScreenProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { services } = useEnvironment();
  const { sync } = useAccount();
  const { assetId, ...initialTexts } = useLocalSearchParams<{ assetId: string } & AssetTexts>();
  const [asset] = useState(entry.business.assets?.[assetId]);
  const [path] = useState(() => `${entry.path}.assets.${assetId === NEW_ASSET_ID ? services.createId() : assetId}`);
  const [isDeleting, setIsDeleting] = useState(false);
  const isSavedRef = useRef(false);

  /** A double tap must not go back twice. */
  function saveAndClose(edit: Edit): void {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    setIsDeleting(false);
    sync.saveEdits(view.id, [edit]);
    router.back();
  }

  const formik = useFormik<AssetInputs>({
    initialValues: createAssetInputs(asset, language, initialTexts),
    validate: (inputs) => parseAssetInputs(inputs, view.year, t).errors,
    onSubmit: (inputs) => saveAndClose({ type: "set", path, value: parseAssetInputs(inputs, view.year, t).asset }),
  });
  if (isLocked(view.serverCopy) || (!asset && assetId !== NEW_ASSET_ID)) {
    return <Redirect href={getBusinessPath(view.id, entry.id, "assets")} />;
  }

  const deleteButton = asset && (
    <IconButton
      icon="trash-outline"
      color="onHeader"
      label={t("interview.removeItem", { name: asset.label })}
      onPress={() => setIsDeleting(true)}
    />
  );
  const footer = (
    <>
      <ErrorCallout message={describeInvalidForm(formik, t)} />
      <Button label={t("business.asset.save")} onPress={formik.submitForm} />
    </>
  );
  return (
    <Screen
      title={t(asset ? "business.asset.title" : "business.asset.newTitle")}
      onBack={router.back}
      trailing={deleteButton}
      footer={footer}
    >
      <AssetFields
        formik={formik}
        vatStatus={view.visibleAnswers[entry.role]?.vat?.status}
        recordKeeping={entry.business.recordKeeping}
        year={view.year}
      />
      <ConfirmationSheet
        isVisible={isDeleting}
        title={t("interview.removeTitle", { name: asset?.label })}
        text={t("business.asset.deleteText")}
        confirmLabel={t("interview.remove")}
        onConfirm={() => saveAndClose({ type: "removeItem", path })}
        onClose={() => setIsDeleting(false)}
      />
      <DiscardGuard hasChanges={formik.dirty} isSavedRef={isSavedRef} textKey="business.asset" />
    </Screen>
  );
}
