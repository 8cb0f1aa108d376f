"""A filer with rows in every table. A test of the erasure fails until a new table is filled here."""

import json
from io import BytesIO
from unittest.mock import patch
from zipfile import ZipFile

from sqlalchemy import text

from erstatto.core.database import Base, db
from erstatto.services import account_mails
from erstatto_dev.wage_statements.samples import create_sample_pdf
from tests.api.documents import DocumentClient
from tests.api.filer import PASSWORD, Filer, load_household
from tests.api.messages.clients import ThreadClient
from tests.api.sockets import connect_socket
from tests.api.transactions.client import SALE_ROW, SALES, TransactionClient


class FullAccount(Filer):
    """filed_return is prepaid and filed by the advisor. The filer has also deleted a paid return."""

    def __init__(self, app, email, advisor, agent, switches):
        super().__init__(app, email)
        self.socket = connect_socket(app, {"token": self.token})
        switches.payment_outcome = "paid"
        deleted_return = self.create_planned_return(400_00)
        self.pay_fee(deleted_return)
        switches.payment_outcome = "pending"  # This holds the refund.
        self.delete_return(deleted_return)
        switches.payment_outcome = "paid"

        self.filed_return = self.file_business_return(advisor)
        agent.refund_payment(self.filed_return, self.filed_return["payments"][0], 10_00)
        books = TransactionClient(self, year=2025)
        books.import_rows(SALE_ROW.replace("2026", "2025"))
        books.sort_group(books.get_group("Nordlicht", is_credit=True), SALES)
        ThreadClient(self, self.id).send_file(returnId=self.filed_return["id"])
        ThreadClient(agent, self.id).send_message("We are on it")
        with patch.object(account_mails, "deliver_mail", return_value=False):
            self.send_request("POST", "/me/email-change", {"email": f"new.{email}", "password": PASSWORD})
        self.send_request("POST", "/me/export")

    def file_business_return(self, advisor):
        tax_return = self.save_answers(self.create_return().json, load_household("freelancer")).json
        self.select_plan(tax_return, "bizPremium", expectedFeeCents=self.list_rows(tax_return, "plans")[-1]["feeCents"])
        request = advisor.create_note(tax_return, "documentRequest")
        documents = DocumentClient(self, tax_return)
        document = documents.upload_file(create_sample_pdf(2026), "Lohn.pdf", requestId=request["id"]).json
        documents.send_request("POST", document, "/recognition")
        ThreadClient(advisor, tax_return["id"]).send_file()
        advisor.approve_return(tax_return)
        self.pay_fee(tax_return, amount_cents=self.get_return(tax_return)["balanceCents"])
        self.submit_return(tax_return)
        advisor.file_return(tax_return)
        return self.get_return(tax_return)


def load_tables(app):
    """Return each table's rows as the database stores them."""
    with app.app_context():
        return {
            name: set(db.session.scalars(text(f"SELECT {name}::text FROM {name}"))) for name in Base.metadata.tables
        }


def create_export(filer):
    filer.send_request("POST", "/me/export")
    return ZipFile(BytesIO(filer.send_request("GET", "/me/export/archive").data))


def read_exported_rows(filer, table_name):
    return json.loads(create_export(filer).read(f"data/{table_name}.json"))
