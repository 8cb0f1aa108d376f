from random import Random
from uuid import UUID

from erstatto.bookkeeping.categories import CATEGORIES
from erstatto.core.database import db
from erstatto.models import TaxReturn
from tests.api.transactions.client import BUSINESS_ID, OTHER_BUSINESS_ID
from tests.api.transactions.sums import refresh_bookkeeping

DATES = ["2025-12-28", "2026-01-05", "2026-06-15", "2026-12-30", "2027-01-08"]
TRIED_CATEGORIES = ["sales", "phone", "meals", "lowValueAssets", "private"]
GIFT = {"category": "gifts", "vatTreatment": "none"}


def list_sums(tax_return):
    sums = tax_return.transaction_sums.sums_by_business_id
    return {(business_id, total.key): total for business_id in sums for total in sums[business_id]}


def assert_sums_match_rows(app, books):
    with app.app_context():
        tax_return = db.session.get(TaxReturn, UUID(books.tax_return["id"]))
        tracked_sums = list_sums(tax_return)
        refresh_bookkeeping(tax_return)
        assert tracked_sums == list_sums(tax_return) != {}


def choose_sorting(random):
    category = random.choice(TRIED_CATEGORIES)
    treatment = random.choice(CATEGORIES[category].vat_treatments)
    return {"category": category, "vatTreatment": treatment, "businessSharePercent": random.randint(1, 100)}


def test_tracked_sums_equal_sums_of_all_rows(app, books):
    random = Random(1)
    books.import_rows(*[f"0{day}.03.2026;Name {day % 3};;-{day}99,99" for day in range(1, 10)])
    for group in books.list_groups():
        books.sort_group(group, choose_sorting(random))
    for _ in range(12):
        fields = {
            "businessId": random.choice([BUSINESS_ID, BUSINESS_ID, OTHER_BUSINESS_ID]),
            "bookingDate": random.choice(DATES),
            "grossCents": random.randint(-2000_00, 2000_00),
            "isForAdjacentYear": random.random() < 0.5,
            "sorting": choose_sorting(random),
        }
        books.create_row(**fields)
        books.update_row(random.choice(books.list_rows()), **fields)
    books.send_request("DELETE", f"/transactions/{books.list_rows()[0]['id']}")
    assert_sums_match_rows(app, books)


def test_second_gift_reclassifies_first(app, books):
    for _ in range(2):
        books.create_row(grossCents=-30_00, giftRecipient="Anna", sorting=GIFT)
    assert_sums_match_rows(app, books)


def test_deleting_gift_reclassifies_other(app, books):
    for _ in range(2):
        books.create_row(grossCents=-30_00, giftRecipient="Anna", sorting=GIFT)
    books.send_request("DELETE", f"/transactions/{books.list_rows()[0]['id']}")
    assert_sums_match_rows(app, books)


def test_moving_gift_to_other_business_reclassifies_gifts_of_both(app, books):
    for business_id in (OTHER_BUSINESS_ID, BUSINESS_ID, BUSINESS_ID):
        books.create_row(businessId=business_id, grossCents=-30_00, giftRecipient="Anna", sorting=GIFT)
    books.update_row(books.list_rows()[0], businessId=OTHER_BUSINESS_ID)
    assert_sums_match_rows(app, books)


def test_undoing_import_reclassifies_typed_gift(app, books):
    preview = books.import_rows("05.03.2026;Blumen Meier;Strauß;-30,00")
    books.update_row(books.list_rows()[0], giftRecipient="Anna", sorting=GIFT)
    books.create_row(grossCents=-30_00, giftRecipient="Anna", sorting=GIFT)
    books.undo_import(preview)
    assert_sums_match_rows(app, books)
