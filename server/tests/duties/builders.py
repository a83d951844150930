from uuid import uuid4

CLEANING = {"type": "cleaning", "meetingKinds": [], "date": "2027-01-23", "time": "09:00"}


def build_duty(**values):
    return {
        "id": uuid4(),
        "weekStart": "2027-01-18",
        "type": "sound",
        "meetingKinds": ["midweek", "weekend"],
        "date": None,
        "time": None,
        "personId": None,
        "groupId": None,
    } | values


def create_duties(device, *duties):
    return device.post("/duties", {"duties": duties})


def create_duty(device, **values):
    """Return the id of a new duty."""
    duty = build_duty(**values)
    create_duties(device, duty).raise_for_status()
    return duty["id"]


def assign_duties(device, duty_ids, *, person_id=None, group_id=None, base_version=None):
    assignments = [{"dutyId": duty_id, "personId": person_id, "groupId": group_id} for duty_id in duty_ids]
    return device.post("/duties/assignments", {"assignments": assignments}, base_version=base_version)
