from erstatto.models.accounts import Profile
from erstatto.tax.answers import Answers
from erstatto.tax.answers.household import Address
from erstatto.tax.answers.person import Person


def join_words(*words: str | None) -> str:
    return " ".join(filter(None, words))


def format_name(person: Person | Profile | None) -> str:
    return join_words(person.first_name, person.last_name) if person else ""


def list_address_lines(answers: Answers) -> list[str]:
    address = answers.address or Address()
    is_abroad = address.postal_code is None
    lines = [
        format_name(answers.taxpayer),
        join_words(address.street, address.house_number),
        join_words(address.foreign_postal_code if is_abroad else address.postal_code, address.city),
        address.country if is_abroad else None,
    ]
    return [line for line in lines if line]
