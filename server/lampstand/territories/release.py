from uuid import UUID, uuid4

from lampstand.sync.write import Write
from lampstand.territories.events import return_territory
from lampstand.territories.models import Territory


def release_person(write: Write, person_id: UUID) -> int:
    """Return the territories that `person_id` holds, as of today, and count them."""
    territories = write.list_rows(Territory, Territory.assignee_id == person_id)
    for territory in territories:
        return_territory(write, territory, event_id=uuid4(), at=write.today)
    return len(territories)
