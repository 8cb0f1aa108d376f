"""Links from a mail to a screen of the app.

Many mail clients do not link a custom scheme, so a mail links to a page of this server, whose button opens the app.
"""

from urllib.parse import urlencode
from uuid import UUID

from flask import current_app

from erstatto.core.mail import Language

APP_SCHEME = "erstatto"
LINK_ROUTE = "/open"


def create_mail_link(user_id: UUID, language: Language, path: str) -> str:
    """path is a route of the app without a query, such as /settings. The link grants no access."""
    query = urlencode({"account": user_id, "path": path, "language": language}, safe="/")
    return f"{current_app.config['PUBLIC_URL'].rstrip('/')}{LINK_ROUTE}?{query}"


def create_app_link(user_id: UUID, path: str) -> str:
    return f"{APP_SCHEME}:/{LINK_ROUTE}?{urlencode({'account': user_id, 'path': path})}"
