from lampstand.people.models import Person
from lampstand.sync.write import Write


def add_totp_secret(write: Write, person: Person, secret: str) -> None:
    pass
