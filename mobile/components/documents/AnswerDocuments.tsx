import type { ReactElement } from "react";

import type { PageProps } from "@/components/interview/QuestionLayout";

export function AnswerDocuments(_props: PageProps): ReactElement | null {
  return null;
}
