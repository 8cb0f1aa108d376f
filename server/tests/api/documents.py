"""The documents of one return, through the API."""

from io import BytesIO

from erstatto_dev.sample_files import create_invoice_pdf

INVOICE_PDF = create_invoice_pdf()


class DocumentClient:
    def __init__(self, filer, tax_return):
        self.filer = filer
        self.tax_return = tax_return
        self.path = f"/returns/{tax_return['id']}/documents"

    def upload_file(self, data=INVOICE_PDF, file_name="invoice.pdf", **fields):
        form = {"file": (BytesIO(data), file_name), "type": "invoice", **fields}
        headers = {"Authorization": f"Bearer {self.filer.token}"}
        return self.filer.app.test_client().post(self.path, data=form, headers=headers)

    def list_documents(self):
        return self.filer.send_request("GET", self.path).json

    def send_request(self, method, document, subpath="", body=None):
        return self.filer.send_request(method, f"/documents/{document['id']}{subpath}", body)
