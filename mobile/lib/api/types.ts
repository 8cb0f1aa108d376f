import type { components } from "@/lib/generated/apiTypes";

export type Schemas = components["schemas"];

export type Answers = Schemas["Answers"];
export type Person = Schemas["Person"];
export type Employment = Schemas["Employment"];
export type Commute = Schemas["Commute"];
export type WorkExpense = Schemas["WorkExpense"];

export type Business = Schemas["Business"];
export type Asset = Schemas["Asset"];
export type IncomeSurplusStatement = Schemas["IncomeSurplusStatement"];
export type VatAnswers = Schemas["VatAnswers"];
export type VatSummary = Schemas["VatSummary"];
export type VatReturn = Schemas["VatReturn"];

export type Estimate = Schemas["Estimate"];
export type EstimateLine = Schemas["EstimateLine"];
export type EstimateDetail = Schemas["EstimateDetail"];

export type TaxReturn = Schemas["TaxReturnResponse"];
export type TimelineEvent = Schemas["TimelineEventResponse"];
export type Plan = Schemas["PlanResponse"];
export type Payment = Schemas["PaymentResponse"];
export type Deadline = Schemas["DeadlineResponse"];
export type Session = Schemas["SessionResponse"];
export type Credentials = Schemas["LoginRequest"];
export type Device = Schemas["DeviceResponse"];
export type Operator = Schemas["OperatorResponse"];

export type TaxNotice = Schemas["CheckedNotice"];
export type FiledLine = Schemas["FiledLine"];
export type FigureKey = FiledLine["key"];
export type NoticeDifference = Schemas["Difference"];
export type Letter = Schemas["Letter"];
export type LetterDefaults = Schemas["LetterDefaults"];
export type LetterRequest = Schemas["LetterRequest"];
export type LetterKind = LetterRequest["kind"];

export type FilingStatus = Schemas["FilingStatus"];
export type FilingKey = Pick<FilingStatus, "form" | "businessId">;
export type FilingPreview = Schemas["FilingPreview"];
export type FilingContents = Schemas["FilingContents"];
export type ContentField = Schemas["ContentField"];
export type FilingProblem = Schemas["SummaryProblem"];

export type StoredDocument = Schemas["DocumentResponse"];
export type DocumentType = StoredDocument["type"];
export type DocumentDetails = Pick<StoredDocument, "name" | "type" | "linkedAnswer">;
export type Recognition = Schemas["RecognitionResponse"];
export type RecognizedStatement = Schemas["RecognizedStatement"];
export type RecognizedLine = Schemas["RecognizedLine"];

export type User = Session["user"];
export type Role = User["role"];
export type Thread = Schemas["ThreadResponse"];
export type Message = Schemas["MessageResponse"];
export type SupportState = Schemas["ChangeStateRequest"]["state"];
export type FeeLine = Schemas["FeeLine"];
export type Invoice = Schemas["InvoiceResponse"];
export type AdvisorReview = Schemas["AdvisorReview"];
export type AdvisorNote = Schemas["NoteResponse"];
export type AccessLogEntry = Schemas["AccessLogEntry"];
export type AdvisorCase = Schemas["AdvisorCase"];
export type QueuePage = Schemas["QueuePage"];
export type QueueEntry = Schemas["QueueEntry"];
export type SupportCase = Schemas["SupportCase"];

export type Transaction = Schemas["TransactionResponse"];
export type TransactionFields = Schemas["TransactionFields"];
export type TransactionPage = Schemas["TransactionPageResponse"];
export type Sorting = Schemas["Sorting"];
export type Category = Sorting["category"];
export type VatTreatment = Sorting["vatTreatment"];
export type CounterpartyGroup = Schemas["CounterpartyGroup"];
export type ImportPreview = Schemas["ImportPreviewResponse"];
export type SkippedRow = Schemas["SkippedRowResponse"];
export type ColumnSuggestion = Schemas["ColumnSuggestion"];
export type TableDescription = Schemas["TableDescription"];

export type DataExport = Schemas["ExportResponse"];
export type DeletionSchedule = Schemas["DeletionSchedule"];
export type DeletionSummary = Schemas["DeletionSummary"];
export type KeptRecords = Schemas["KeptRecords"];
