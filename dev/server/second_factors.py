from lampstand.auth.models import SecondFactor
from lampstand.auth.second_factors import replace_recovery_codes
from lampstand.auth.secrets import encrypt_secret
from lampstand.people.models import Person
from lampstand.sync.write import Write


def add_totp_secret(write: Write, person: Person, secret: str) -> None:
    factor = SecondFactor(
        congregation_id=person.congregation_id,
        person_id=person.id,
        encrypted_totp_secret=encrypt_secret(write.settings, secret),
    )
    replace_recovery_codes(write, factor)
    write.database.add(factor)
