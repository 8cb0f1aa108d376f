from tests.api.filer import load_household


def list_items(filer, answers):
    tax_return = filer.save_answers(filer.create_return().json, answers).json
    return filer.send_request("GET", f"/returns/{tax_return['id']}/income-items").json


def list_amounts(items):
    return [(item["kind"], item["grossCents"], item["withheldTaxCents"], item["expensesCents"]) for item in items]


def test_lists_each_source_of_investor(filer):
    # The flat costs 4,200 + 800 + 2,700 and 2% of 180,000. The coins brought 6,500 - 4,000 - 15.
    assert list_amounts(list_items(filer, load_household("investor"))) == [
        ("employment", 68_000_00, 13_000_00, 0),
        ("rental", 12_000_00, 0, 11_300_00),
        ("capital", 3_800_00, 500_00, 0),
        ("crypto", 2_485_00, 0, 0),
    ]


def test_names_employer_of_each_spouse(filer):
    assert {item["id"]: item["employerName"] for item in list_items(filer, load_household("family"))} == {
        "taxpayer.employments.item1": "Nordlicht GmbH",
        "spouse.employments.item1": "Südwind AG",
    }


def test_lists_revenue_of_business(filer):
    business = list_items(filer, load_household("freelancer"))[1]
    assert (business["kind"], business["grossCents"]) == ("selfEmployed", 12_400_00)


def test_omits_income_that_is_no_longer_selected(filer):
    answers = load_household("investor") | {"incomeTypes": ["employment"]}
    assert [item["kind"] for item in list_items(filer, answers)] == ["employment"]
