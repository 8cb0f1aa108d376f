"""Questions that are asked only where their answer can matter."""

import pytest

from tests.factories import create_couple_document, create_document, evaluate_document

CHILD = {"birthDate": "2017-03-10", "parentage": "both", "topics": []}
SHARE_PATH = "taxpayerShares.childCostPercent"


def create_parents(**children):
    document = create_couple_document({}, {}, assessmentType="individual", circumstances=["children"])
    return document | {"children": {item_id: CHILD | child for item_id, child in children.items()}}


def test_child_cost_share_is_not_asked_without_costs():
    assert SHARE_PATH not in evaluate_document(create_parents(a={}, b={"topics": ["disability"]})).missing_fields


@pytest.mark.parametrize("topic", ["childcare", "schoolFees", "healthInsurance"])
def test_child_cost_share_is_asked_if_any_child_has_costs(topic):
    assert SHARE_PATH in evaluate_document(create_parents(a={}, b={"topics": [topic]})).missing_fields


def test_relationship_is_asked_only_for_the_child_with_that_topic():
    missing_fields = evaluate_document(create_parents(a={}, b={"topics": ["otherRelationship"]})).missing_fields
    assert [path for path in missing_fields if path.endswith(".relationship")] == ["children.b.relationship"]


def test_stored_relationship_counts_without_its_topic():
    evaluation = evaluate_document(create_parents(a={"relationship": "foster"}))
    assert evaluation.visible_answers.children["a"].relationship == "foster"


@pytest.mark.parametrize(("purchase_date", "is_asked"), [("2022-12-31", False), ("2023-01-01", True)])
def test_crypto_amounts_are_asked_only_for_a_purchase_since_the_previous_year(purchase_date, is_asked):
    crypto = {"sources": ["sales"], "sales": {"a": {"purchaseDate": purchase_date, "saleDate": "2024-01-01"}}}
    document = create_document(crypto=crypto) | {"incomeTypes": ["crypto"]}
    assert ("taxpayer.crypto.sales.a.costCents" in evaluate_document(document, 2024).missing_fields) == is_asked
