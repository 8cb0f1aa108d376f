from uuid import uuid4

import pytest

from tests.api.documents import DocumentClient
from tests.api.filer import SAMPLE_TAX_DUE_2026_CENTS, create_answers, get_error, run_concurrently
from tests.api.staff import WAGE_TAX_PATH

WORK_EXPENSE_PATH = "taxpayer.workExpenses.laptop.amountCents"


@pytest.fixture
def tax_return(filer, advisor):
    return filer.create_planned_return(600_00, "premium")


@pytest.fixture
def proposal(advisor, tax_return):
    return advisor.create_note(
        tax_return, "proposal", answerPath=WAGE_TAX_PATH, value=SAMPLE_TAX_DUE_2026_CENTS + 750_00
    )


@pytest.fixture
def document_request(advisor, tax_return):
    return advisor.create_note(tax_return, "documentRequest")


def list_notes(filer, tax_return):
    return filer.get_return(tax_return)["advisorReview"]["notes"]


def test_filer_sees_comment_with_its_answer(filer, advisor, tax_return):
    advisor.post_note(tax_return, "comment", answerPath=WAGE_TAX_PATH)
    assert [(note["text"], note["answerPath"]) for note in list_notes(filer, tax_return)] == [
        ("Bitte prüfen", WAGE_TAX_PATH)
    ]


def test_repeated_request_adds_one_note(filer, advisor, tax_return):
    note_id = str(uuid4())
    run_concurrently(lambda: advisor.post_note(tax_return, "comment", id=note_id))
    assert len(list_notes(filer, tax_return)) == 1


def test_note_above_length_limit_is_refused(advisor, tax_return):
    assert get_error(advisor.post_note(tax_return, "comment", text="x" * 5001)) == (422, "invalidInput")


def test_proposal_states_its_effect(proposal):
    assert proposal["proposal"]["effectCents"] == 150_00


def test_effect_is_unknown_for_proposal_that_only_opens_questions(advisor, tax_return):
    topics = [*tax_return["answers"]["household"]["topics"], "medical"]
    note = advisor.create_note(tax_return, "proposal", answerPath="household.topics", value=topics)
    assert note["proposal"]["effectCents"] is None


def test_effect_of_open_proposal_follows_answers(filer, tax_return, proposal):
    assert filer.change_refund(tax_return, 700_00)["advisorReview"]["notes"][0]["proposal"]["effectCents"] == 50_00


def test_open_proposal_leaves_answers_unchanged(filer, tax_return, proposal):
    assert filer.get_return(tax_return)["estimate"]["resultCents"] == 600_00


def test_accepted_proposal_changes_answer(filer, tax_return, proposal):
    assert filer.answer_note(tax_return, proposal, True).json["estimate"]["resultCents"] == 750_00


def test_accepted_proposal_makes_older_revision_stale(filer, tax_return, proposal):
    filer.answer_note(tax_return, proposal, True)
    assert get_error(filer.save_answers(tax_return, create_answers(600_00))) == (409, "staleRevision")


def test_repeated_acceptance_does_not_undo_later_edit(filer, tax_return, proposal):
    filer.answer_note(tax_return, proposal, True)
    filer.change_refund(tax_return, 700_00)
    assert filer.answer_note(tax_return, proposal, True).json["estimate"]["resultCents"] == 700_00


def test_declined_proposal_leaves_answers_unchanged(filer, tax_return, proposal):
    assert filer.answer_note(tax_return, proposal, False).json["estimate"]["resultCents"] == 600_00


def test_withdrawn_proposal_cannot_be_accepted(filer, advisor, tax_return, proposal):
    advisor.post_action(tax_return, f"notes/{proposal['id']}/withdrawal")
    assert get_error(filer.answer_note(tax_return, proposal, True)) == (409, "taskClosed")


def test_proposal_for_removed_item_cannot_be_accepted(filer, advisor, tax_return):
    proposal = advisor.create_note(tax_return, "proposal", answerPath=WORK_EXPENSE_PATH, value=100_00)
    answers = create_answers(600_00)
    answers["taxpayer"]["workExpenses"] = {}
    filer.save_answers(tax_return, answers)
    assert get_error(filer.answer_note(tax_return, proposal, True)) == (409, "proposalOutdated")


@pytest.mark.parametrize("value", [-1, "100", {"cents": 1}, None])
def test_proposal_with_invalid_value_is_refused(advisor, tax_return, value):
    response = advisor.post_note(tax_return, "proposal", answerPath=WAGE_TAX_PATH, value=value)
    assert get_error(response) == (422, "invalidInput")


def test_open_task_is_next_action_of_filer(filer, tax_return, document_request):
    assert filer.get_return(tax_return)["nextAction"] == "answerAdvisor"


def test_upload_completes_document_request(filer, tax_return, document_request):
    DocumentClient(filer, tax_return).upload_file(requestId=document_request["id"])
    assert list_notes(filer, tax_return)[0]["state"] == "done"


def test_upload_with_unknown_request_is_stored_without_it(filer, tax_return):
    assert DocumentClient(filer, tax_return).upload_file(requestId=str(uuid4())).json["requestId"] is None


def test_deleting_requested_document_reopens_request(filer, tax_return, document_request):
    documents = DocumentClient(filer, tax_return)
    documents.send_request("DELETE", documents.upload_file(requestId=document_request["id"]).json)
    assert list_notes(filer, tax_return)[0]["state"] == "open"


def test_document_request_cannot_be_accepted_without_upload(filer, tax_return, document_request):
    assert get_error(filer.answer_note(tax_return, document_request, True)) == (422, "invalidInput")
