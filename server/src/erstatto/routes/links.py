from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, render_template, request
from pydantic import BaseModel, Field, ValidationError

from erstatto.core.links import LINK_ROUTE, create_app_link
from erstatto.core.mail import Language
from erstatto.routes.authentication import allow_anonymous

blueprint = APIBlueprint("links", __name__, enable_openapi=False)

PAGE_POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"


class LinkQuery(BaseModel):
    account: UUID
    path: str = Field(pattern=r"^(/[A-Za-z0-9-]+)+$", max_length=200)
    language: Language


@blueprint.get(LINK_ROUTE)
@allow_anonymous
def show_link_page() -> Response:
    """The page behind a link in a mail. It reads no data, so it does not reveal whether the account exists."""
    try:
        query = LinkQuery.model_validate(request.args.to_dict())
    except ValidationError:
        language = request.accept_languages.best_match(["de", "en"], default="de")
        page, status_code = render_template(f"links/{language}.html", app_link=None), 400
    else:
        app_link = create_app_link(query.account, query.path)
        page, status_code = render_template(f"links/{query.language}.html", app_link=app_link), 200
    return Response(page, status_code, {"Content-Security-Policy": PAGE_POLICY})
