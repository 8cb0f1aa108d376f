from erstatto.pricing.plans import list_selectable_plans


def test_business_filer_has_business_plans_only():
    assert [plan.id for plan in list_selectable_plans("business", is_past_deadline=False)] == [
        "bizStandard",
        "bizPremium",
    ]
