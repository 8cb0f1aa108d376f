import { createFileName, normalizeName } from "@/lib/documents/descriptions";
import { MAX_DOCUMENT_COUNT, MAX_FILE_BYTES, MAX_NAME_LENGTH } from "@/lib/documents/limits";
import { createI18n } from "@/lib/i18n";

import specification from "../../../server/openapi.json";

const { DocumentList, RecognitionResponse, UploadDocumentRequest } = specification.components.schemas;

it("has the server's limits", () => {
  const { file, name } = UploadDocumentRequest.properties;
  expect([MAX_FILE_BYTES, MAX_DOCUMENT_COUNT, MAX_NAME_LENGTH]).toEqual([
    file.maxLength,
    DocumentList.maxItems,
    name.anyOf[0].maxLength,
  ]);
});

it("has a text for every document type and every failed recognition", () => {
  const i18n = createI18n("en");
  const failures = RecognitionResponse.properties.state.enum.filter(
    (state) => !["queued", "running", "recognized"].includes(state),
  );
  const keys = [
    ...UploadDocumentRequest.properties.type.enum.map((type) => `documents.types.${type}`),
    ...failures.map((state) => `documents.scan.failures.${state}.text`),
  ];
  expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
});

it.each([
  ["  Rechnung\n\tMärz ", "Rechnung März"],
  ["Ma\u0308rz", "März"],
  ["🧾".repeat(150), "🧾".repeat(100)],
])("normalizes the name %j", (text, expectedName) => {
  expect(normalizeName(text)).toBe(expectedName);
});

it("makes a file name without path separators", () => {
  expect(createFileName("../Büro 1/2", "application/pdf")).toBe("___Büro 1_2.pdf");
});
