from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID, uuid4, uuid5

from lampstand.schedules.models import Meeting

PART_TYPES = {
    "midweek": ["treasures_talk", "bible_reading", "starting_conversation", "following_up"],
    "weekend": ["public_talk", "watchtower_study"],
}


@dataclass
class StartedMeeting:
    id: UUID
    # By part type, in the meeting's order.
    part_ids: dict[str, UUID]

    @property
    def path(self):
        return f"/weeks/meetings/{self.id}"


def build_part_input(part_type="living_part", **values):
    return {
        "id": uuid4(),
        "type": part_type,
        "title": "",
        "minutes": 5,
        "songNumber": None,
        "outlineNumber": None,
        "speakerExternal": "",
        "externalCongregation": "",
    } | values


def build_meeting_input(week_start="2027-01-18", kind="midweek", **values):
    is_midweek = kind == "midweek"
    return {
        "weekStart": week_start,
        "kind": kind,
        "date": date.fromisoformat(week_start) + timedelta(days=3 if is_midweek else 6),
        "time": "19:00" if is_midweek else "10:00",
        "type": "regular",
        "noMeetingReason": "",
        "bibleReading": "",
        "classroomCount": 0,
        "parts": [build_part_input(part_type) for part_type in PART_TYPES[kind]],
    } | values


def start_meeting(device, week_start="2027-01-18", kind="midweek", **values):
    body = build_meeting_input(week_start, kind, **values)
    device.post("/weeks", {"meetings": [body]}).raise_for_status()
    meeting_id = uuid5(device.congregation.id, f"meeting:{week_start}:{kind}")
    return StartedMeeting(meeting_id, {part["type"]: part["id"] for part in body["parts"]})


def publish_meetings(device, *meetings):
    device.post("/weeks/publish", {"meetingIds": [meeting.id for meeting in meetings]}).raise_for_status()


def edit_meeting(device, meeting, *, base_version=None, **changes):
    return device.send("PATCH", meeting.path, {"changes": changes}, base_version=base_version)


def edit_part(device, part_id, *, base_version=None, **changes):
    body = {"changes": changes, "positions": []}
    return device.send("PATCH", f"/parts/{part_id}", body, base_version=base_version)


def add_part(device, meeting, *, preceding_ids=(), base_version=None, **values):
    body = build_part_input(meetingId=meeting.id, positions=[], precedingPartIds=preceding_ids) | values
    return device.post("/parts", body, base_version=base_version)


def move_part(device, meeting, part_id, *, preceding_ids, base_version=None):
    body = {"changes": {}, "movedParts": [{"id": part_id, "precedingPartIds": preceding_ids}]}
    return device.send("PATCH", meeting.path, body, base_version=base_version)


def build_assignment(part_id, person, field="assigneeId", room=0):
    return {"partId": part_id, "room": room, "field": field, "personId": person and person.id}


def assign_person(device, part_id, person, field="assigneeId", *, room=0, base_version=None):
    body = {"assignments": [build_assignment(part_id, person, field, room)]}
    return device.post("/parts/assignments", body, base_version=base_version)


def get_part_order(congregation, meeting):
    return congregation.get_row(Meeting, meeting.id).part_order
