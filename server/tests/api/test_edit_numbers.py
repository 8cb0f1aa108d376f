from uuid import uuid4

from erstatto.services.edit_numbers import MAX_CLIENT_COUNT


def save_edit(filer, tax_return, client_id, sequence_number):
    last_edit = {"clientId": client_id, "sequenceNumber": sequence_number}
    body = {"revision": tax_return["revision"], "answers": {}, "lastEdit": last_edit}
    return filer.send_request("PUT", f"/returns/{tax_return['id']}/answers", body).json


def test_last_edit_is_kept_after_save_of_other_client(filer):
    client_id = str(uuid4())
    tax_return = save_edit(filer, filer.create_return().json, client_id, 7)
    filer.save_answers(tax_return, {})
    assert filer.get_return(tax_return)["lastEditNumbers"] == {client_id: 7}


def test_stale_save_records_no_edit(filer):
    tax_return = filer.create_return().json
    filer.save_answers(tax_return, {})
    save_edit(filer, tax_return, str(uuid4()), 7)
    assert filer.get_return(tax_return)["lastEditNumbers"] == {}


def test_client_with_oldest_save_is_dropped_at_limit(filer):
    first_id, second_id, *other_ids, last_id = [str(uuid4()) for _ in range(MAX_CLIENT_COUNT + 1)]
    tax_return = filer.create_return().json
    for sequence_number, client_id in enumerate([first_id, second_id, *other_ids, first_id, last_id]):
        tax_return = save_edit(filer, tax_return, client_id, sequence_number)
    assert set(tax_return["lastEditNumbers"]) == {first_id, *other_ids, last_id}
