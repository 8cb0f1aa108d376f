"""The "Which of these applied?" page, whose options reveal the rarer deductions."""

from erstatto.interview.builders import (
    TAXPAYER,
    PersonPaths,
    create_field,
    create_page,
    repeat_per_person,
    require_selection,
)
from erstatto.interview.catalog_model import Condition, Entry


def create_topic_entries(person: PersonPaths) -> list[Entry]:
    has_job = require_selection(person.income_types, "employment")
    option_conditions = dict.fromkeys(["businessTrips", "doubleHousehold", "workMove"], has_job)
    return [create_page("topics", create_field(person.topics, "multiChoice", option_conditions=option_conditions))]


def require_topic(topic: str, person: PersonPaths = TAXPAYER) -> Condition:
    return require_selection(person.topics, topic)


TOPIC_ENTRIES = repeat_per_person(create_topic_entries)
