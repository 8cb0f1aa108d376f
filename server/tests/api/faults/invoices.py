from sqlalchemy import select

from erstatto.core.database import db
from erstatto.models import Invoice


def list_invoiced_cents(app):
    """Those of deleted returns too. A credit note is negative."""
    with app.app_context():
        return [content.gross_cents for content in db.session.scalars(select(Invoice.content).order_by(Invoice.id))]
