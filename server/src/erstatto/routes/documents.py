from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from erstatto.core.errors import ApiError
from erstatto.models import Document
from erstatto.routes.authentication import get_current_filer, get_current_user
from erstatto.routes.files import accept_upload, send_private_file
from erstatto.schemas.documents import (
    DocumentList,
    DocumentResponse,
    RecognitionResponse,
    UpdateDocumentRequest,
    UploadDocumentRequest,
)
from erstatto.services import document_access, documents, recognitions, stored_files
from erstatto.tasks.documents import run_recognition
from erstatto.tasks.queue import enqueue_task

blueprint = APIBlueprint("documents", __name__)


def get_readable_document(document_id: UUID) -> Document:
    return document_access.get_document(document_id, get_current_user("filer", "advisor"))


def serialize_document(document: Document) -> DocumentResponse:
    return DocumentResponse(
        id=document.id,
        return_id=document.tax_return_id,
        type=document.type,
        name=document.name,
        linked_answer=document.linked_answer,
        request_id=document.request_id,
        mime=document.mime,
        size_bytes=document.size_bytes,
        page_count=document.page_count,
        upload_state="stored",
        created_at=document.created_at,
    )


def serialize_recognition(document: Document) -> RecognitionResponse:
    if document.recognition_state is None:
        raise ApiError(404, "notFound", "no recognition was requested for this document")
    return RecognitionResponse(
        state=document.recognition_state,
        statement=document.statement if document.recognition_state == "recognized" else None,
        statement_year=document.statement.year if document.statement else None,
    )


@blueprint.get("/returns/<uuid:tax_return_id>/documents")
@blueprint.output(DocumentList)
def list_documents(tax_return_id: UUID) -> DocumentList:
    stored_documents = document_access.list_documents(tax_return_id, get_current_user("filer", "advisor"))
    return DocumentList([serialize_document(document) for document in stored_documents])


@blueprint.post("/returns/<uuid:tax_return_id>/documents")
@accept_upload
@blueprint.input(UploadDocumentRequest, location="files", arg_name="body")
@blueprint.output(DocumentResponse, status_code=201)
def upload_document(tax_return_id: UUID, body: UploadDocumentRequest) -> DocumentResponse:
    """Store a PDF or a photo. Safe to repeat with the same id: the first document is returned unchanged."""
    return serialize_document(documents.create_document(tax_return_id, get_current_filer(), body))


@blueprint.get("/documents/<uuid:document_id>")
@blueprint.output(FileSchema(), content_type="*/*")
def download_document(document_id: UUID) -> Response:
    """Return the file as it was uploaded."""
    document = get_readable_document(document_id)
    return send_private_file(stored_files.read_file(document), document.mime, document.name)


@blueprint.patch("/documents/<uuid:document_id>")
@blueprint.input(UpdateDocumentRequest, arg_name="body")
@blueprint.output(DocumentResponse)
def update_document(document_id: UUID, body: UpdateDocumentRequest) -> DocumentResponse:
    return serialize_document(documents.update_document(document_id, get_current_filer(), body))


@blueprint.delete("/documents/<uuid:document_id>")
@blueprint.output({}, status_code=204)
def delete_document(document_id: UUID) -> str:
    documents.delete_document(document_id, get_current_filer())
    return ""


@blueprint.get("/documents/<uuid:document_id>/thumbnail")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_thumbnail(document_id: UUID) -> Response:
    return send_private_file(get_readable_document(document_id).thumbnail, "image/jpeg", "thumbnail")


@blueprint.get("/documents/<uuid:document_id>/pages/<int:page_number>")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_page(document_id: UUID, page_number: int) -> Response:
    """Draw one page, counted from 1, at a size that can be read."""
    image = stored_files.render_page(get_readable_document(document_id), page_number)
    return send_private_file(image, "image/jpeg", f"page-{page_number}")


@blueprint.post("/documents/<uuid:document_id>/recognition")
@blueprint.output(RecognitionResponse)
def request_recognition(document_id: UUID) -> RecognitionResponse:
    """Queue reading the document as a wage statement. Safe to repeat: a result is kept."""
    document = recognitions.request_recognition(document_id, get_current_filer())
    if document.recognition_state == "queued":
        enqueue_task(run_recognition, document.id)
    return serialize_recognition(document)


@blueprint.get("/documents/<uuid:document_id>/recognition")
@blueprint.output(RecognitionResponse)
def get_recognition(document_id: UUID) -> RecognitionResponse:
    return serialize_recognition(get_readable_document(document_id))
