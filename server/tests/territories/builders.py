from base64 import b64encode
from uuid import uuid4


def build_ring(west=0.0, width=1.0):
    """Return a rectangle in Berlin. One unit is 0.01 degrees."""
    left, right = 13 + west / 100, 13 + (west + width) / 100
    return [[left, 52.0], [right, 52.0], [right, 52.01], [left, 52.01], [left, 52.0]]


def build_territory_input(number="14", ring=None):
    polygon = {"type": "Polygon", "coordinates": [ring or build_ring()]}
    return {"number": number, "name": "Mill Lane", "polygon": polygon}


def post_territory(device, number="14", ring=None, territory_id=None):
    return device.post("/territories", build_territory_input(number, ring) | {"id": territory_id or uuid4()})


def add_territory(device, number="14", ring=None):
    territory_id = uuid4()
    post_territory(device, number, ring, territory_id).raise_for_status()
    return territory_id


def post_event(device, territory_id, action, person, base_version=None, **values):
    body = {"id": uuid4(), "action": action, "personId": person.id, "at": "2027-01-11"} | values
    return device.post(f"/territories/{territory_id}/events", body, base_version=base_version)


def build_upload(content):
    return {
        "name": "map",
        "base64": b64encode(content.encode() if isinstance(content, str) else content).decode(),
    }
