from apiflask import APIBlueprint, FileSchema
from flask import Response

from erstatto.models import DataExport
from erstatto.routes.authentication import get_current_filer
from erstatto.routes.rate_limits import get_user_key, limiter
from erstatto.schemas.data_rights import ExportResponse
from erstatto.services import data_exports
from erstatto.tasks.data_exports import build_export
from erstatto.tasks.queue import enqueue_task

blueprint = APIBlueprint("data_exports", __name__)


def serialize_export(export: DataExport | None) -> ExportResponse:
    if export is None:
        return ExportResponse(state="none", size_bytes=None, expires_at=None)
    if export.state == "ready":
        expires_at = data_exports.get_expiry_time(export)
        return ExportResponse(state="ready", size_bytes=export.size_bytes, expires_at=expires_at)
    return ExportResponse(state="failed" if export.state == "failed" else "preparing", size_bytes=None, expires_at=None)


@blueprint.get("/me/export")
@blueprint.output(ExportResponse)
def get_export() -> ExportResponse:
    return serialize_export(data_exports.find_export(get_current_filer()))


@blueprint.post("/me/export")
@limiter.limit("5 per 15 minutes", key_func=get_user_key)
@blueprint.output(ExportResponse, status_code=202)
def request_export() -> ExportResponse:
    """Start a new export, which replaces the last one. Safe to repeat while it is being prepared."""
    export = data_exports.request_export(get_current_filer())
    enqueue_task(build_export, export.id)
    return serialize_export(export)


@blueprint.get("/me/export/archive")
@blueprint.output(FileSchema(), content_type="application/zip")
def download_export() -> Response:
    """If the stored archive is damaged, the response ends before its Content-Length."""
    export, chunks = data_exports.open_archive(get_current_filer())
    headers = {"Content-Length": str(export.size_bytes), "Content-Disposition": "attachment; filename=Erstatto.zip"}
    return Response(chunks, mimetype="application/zip", headers=headers)
