"""The transactions of one return, through the API."""

import json
from io import BytesIO
from urllib.parse import urlencode

from tests.bank_files.samples import join_lines

BUSINESS_ID = "taxpayer-item1"
OTHER_BUSINESS_ID = "taxpayer-item2"
BUSINESS = {"kind": "selfEmployed", "label": "Lektorat", "accounting": "cashBasis", "recordKeeping": "transactions"}
ANSWERS = {
    "incomeTypes": ["selfEmployed"],
    "taxpayer": {"vat": {"status": "smallBusiness"}, "businesses": {"item1": BUSINESS, "item2": BUSINESS}},
}

HEADER = "Buchung;Auftraggeber/Empfänger;Buchungstext;Betrag"
SALE_ROW = "05.01.2026;Nordlicht Verlag GmbH;RE-1 Lektorat;1.190,00"
PHONE_ROW = "02.03.2026;Funkwelle AG;Mobilfunk März;-40,00"
PAPER_ROW = "02.06.2026;Bürobedarf Müßig;Druckerpapier;-17,49"

SALES = {"category": "sales", "vatTreatment": "none", "businessSharePercent": 100}
PHONE = {"category": "phone", "vatTreatment": "standard", "businessSharePercent": 50}
PRIVATE = {"category": "private", "vatTreatment": "none", "businessSharePercent": 100}


class TransactionClient:
    def __init__(self, filer, year=2026):
        self.filer = filer
        self.tax_return = filer.save_answers(filer.create_return(year).json, ANSWERS).json
        self.path = f"/returns/{self.tax_return['id']}"

    def send_request(self, method, subpath, body=None):
        return self.filer.send_request(method, self.path + subpath, body)

    def upload_file(self, data, subpath="", mapping=None):
        form = {"file": (BytesIO(data), "Umsätze.csv"), **({"mapping": json.dumps(mapping)} if mapping else {})}
        headers = {"Authorization": f"Bearer {self.filer.token}"}
        path = f"{self.path}/transaction-imports{subpath}"
        return self.filer.app.test_client().post(path, data=form, headers=headers)

    def preview_rows(self, *rows):
        return self.upload_file(join_lines(HEADER, *rows)).json

    def confirm_import(self, preview, business_id=BUSINESS_ID, included_row_indexes=()):
        body = {"businessId": business_id, "includedRowIndexes": included_row_indexes}
        return self.send_request("POST", f"/transaction-imports/{preview['id']}/confirm", body)

    def import_rows(self, *rows):
        preview = self.preview_rows(*rows)
        assert self.confirm_import(preview).status_code == 200
        return preview

    def undo_import(self, preview):
        return self.send_request("DELETE", f"/transaction-imports/{preview['id']}")

    def get_page(self, business_id=BUSINESS_ID, **query):
        return self.send_request("GET", f"/businesses/{business_id}/transactions?{urlencode(query)}")

    def list_rows(self, **query):
        return self.get_page(**query).json["items"]

    def list_amounts(self, **query):
        return [row["grossCents"] for row in self.list_rows(**query)]

    def create_row(self, **fields):
        body = {"businessId": BUSINESS_ID, "bookingDate": "2026-03-02", "grossCents": -40_00, **fields}
        return self.send_request("POST", "/transactions", body)

    def update_row(self, row, **changes):
        body = {
            name: value
            for name, value in (row | changes).items()
            if name not in ("id", "includedVatCents", "isImported")
        }
        return self.send_request("PUT", f"/transactions/{row['id']}", body)

    def list_groups(self):
        return self.send_request("GET", f"/businesses/{BUSINESS_ID}/counterparties").json["groups"]

    def get_group(self, name, is_credit=False):
        return next(g for g in self.list_groups() if g["counterparty"].startswith(name) and g["isCredit"] == is_credit)

    def sort_group(self, group, sorting, **options):
        body = {"group": select_group(group), "sorting": sorting, **options}
        return self.send_request("POST", f"/businesses/{BUSINESS_ID}/sort", body)

    def get_profit_cents(self):
        business = self.filer.get_return(self.tax_return)["answers"]["taxpayer"]["businesses"]["item1"]
        return (business.get("statement") or {}).get("profitCents", 0)


def select_group(group):
    return {"counterpartyKey": group["counterpartyKey"], "isCredit": group["isCredit"]}
