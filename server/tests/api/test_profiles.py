from unittest.mock import Mock

import pytest
from sqlalchemy import text, update

from erstatto.core.database import db
from erstatto.models import User
from erstatto.services import tax_returns
from tests.api.filer import create_answers
from tests.api.full_account import read_exported_rows
from tests.api.messages.clients import ThreadClient

TAX_ID = "86095742719"
IBAN = "DE89370400440532013000"
OTHER_IBAN = "DE02120300000000202051"
PROFILE = {"firstName": "Ayşe", "lastName": "Groß", "birthDate": "1990-02-01", "taxId": TAX_ID, "iban": IBAN}


def update_profile(filer, **fields):
    return filer.send_request("PATCH", "/me", fields)


def get_user(filer):
    return filer.send_request("GET", "/me").json


def create_return_with_account(filer, bank_account, year=2026):
    return filer.save_answers(filer.create_return(year).json, {"bankAccount": bank_account}).json


def get_iban(filer, tax_return):
    return (filer.get_return(tax_return)["answers"].get("bankAccount") or {}).get("iban")


def test_user_holds_profile_and_full_name(filer):
    update_profile(filer, **PROFILE)
    assert get_user(filer).items() >= (PROFILE | {"name": "Ayşe Groß"}).items()


def test_identifiers_are_stored_in_compact_form(filer):
    user = update_profile(filer, taxId="86 095 742 719", iban="de89 3704 0044 0532 0130 00").json
    assert (user["taxId"], user["iban"]) == (TAX_ID, IBAN)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("taxId", TAX_ID[:10]),
        ("iban", IBAN[:-1] + "1"),
        ("birthDate", "2999-01-01"),
        ("birthDate", "0001-01-01"),
        ("firstName", "Eri\0ka"),
    ],
)
def test_invalid_value_is_named(filer, name, value):
    assert list(update_profile(filer, **{name: value}).json["fieldErrors"]) == [name]


def test_omitted_field_stays_and_null_clears(filer):
    update_profile(filer, **PROFILE)
    user = update_profile(filer, iban=None).json
    assert (user["taxId"], user["iban"]) == (TAX_ID, None)


def test_profile_is_encrypted(app, filer):
    update_profile(filer, **PROFILE)
    with app.app_context():
        assert TAX_ID not in db.session.scalar(text("SELECT encode(profile, 'escape') FROM users"))


def test_export_holds_profile(filer):
    update_profile(filer, **PROFILE)
    assert read_exported_rows(filer, "users")[0]["profile"] == PROFILE


def test_message_does_not_carry_name_of_filer(filer):
    update_profile(filer, **PROFILE)
    assert ThreadClient(filer, filer.id).send_message().json["senderName"] is None


def test_profile_prefills_new_return(filer):
    update_profile(filer, **PROFILE)
    answers = filer.create_return().json["answers"]
    assert (answers["taxpayer"] | answers["bankAccount"]).items() >= PROFILE.items()


def test_profile_completes_return_that_lacks_tax_id(filer):
    answers = create_answers(600_00)
    del answers["taxpayer"]["taxId"]
    tax_return = filer.save_answers(filer.create_return().json, answers).json
    update_profile(filer, taxId=TAX_ID)
    assert (tax_return["status"], filer.get_return(tax_return)["status"]) == ("draft", "ready")


def test_profile_leaves_return_with_differing_answer_unchanged(filer):
    tax_return = create_return_with_account(filer, {"iban": IBAN})
    update_profile(filer, iban=OTHER_IBAN)
    assert filer.get_return(tax_return) == tax_return


def test_profile_overwrites_named_return_only(filer):
    returns = [create_return_with_account(filer, {"iban": IBAN}, year) for year in (2025, 2026)]
    update_profile(filer, iban=OTHER_IBAN, overwrittenReturnIds=[returns[1]["id"]])
    assert [get_iban(filer, tax_return) for tax_return in returns] == [IBAN, OTHER_IBAN]


def test_cleared_field_clears_no_answer(filer):
    tax_return = create_return_with_account(filer, {"iban": IBAN})
    update_profile(filer, iban=None, overwrittenReturnIds=[tax_return["id"]])
    assert get_iban(filer, tax_return) == IBAN


def test_return_without_bank_account_gets_no_iban(filer):
    tax_return = create_return_with_account(filer, {"hasAccount": False})
    update_profile(filer, iban=IBAN)
    assert get_iban(filer, tax_return) is None


def test_profile_never_changes_locked_return(filer):
    tax_return = filer.create_planned_return(600_00)
    filer.submit_return(tax_return)
    update_profile(filer, lastName="Neumann", overwrittenReturnIds=[tax_return["id"]])
    assert filer.get_return(tax_return)["answers"] == tax_return["answers"]


def test_changed_answer_updates_profile(filer):
    update_profile(filer, iban=IBAN)
    create_return_with_account(filer, {"iban": OTHER_IBAN})
    assert get_user(filer)["iban"] == OTHER_IBAN


def test_changed_answer_fills_other_return(filer):
    other_return = filer.create_return(2025).json
    create_return_with_account(filer, {"iban": IBAN})
    assert get_iban(filer, other_return) == IBAN


def test_cleared_answer_stays_in_profile_only(filer):
    tax_return = create_return_with_account(filer, {"iban": IBAN})
    filer.save_answers(tax_return, {})
    assert (get_user(filer)["iban"], get_iban(filer, tax_return)) == (IBAN, None)


def test_save_of_other_answer_does_not_touch_profile(filer, monkeypatch):
    tax_return = create_return_with_account(filer, {"iban": IBAN})
    monkeypatch.setattr(tax_returns, "update_profile", update_mock := Mock())
    filer.save_answers(tax_return, {"bankAccount": {"iban": IBAN, "holder": "taxpayer"}})
    update_mock.assert_not_called()


def test_account_without_stored_profile_takes_newest_answer(app, filer):
    create_return_with_account(filer, {"iban": IBAN}, 2026)
    create_return_with_account(filer, {"iban": OTHER_IBAN}, 2025)
    with app.app_context():
        db.session.execute(update(User).values(profile=None))
        db.session.commit()
    assert get_user(filer)["iban"] == IBAN
