"""Reads the shapes of a GeoJSON, KML or KMZ file, without validating them."""

import json
import re
import zlib
from base64 import b64decode
from dataclasses import dataclass
from io import BytesIO
from typing import Any
from xml.etree.ElementTree import Element, ParseError
from zipfile import BadZipFile, ZipFile

from defusedxml import ElementTree

from lampstand.archives import MAX_UNPACKED_BYTES, read_member
from lampstand.errors import ApiError

MAX_SHAPE_COUNT = 5000
# Byte order marks, the zero bytes of UTF-16, and white space.
LEADING_BYTES = b"\xef\xbb\xbf\xff\xfe\x00 \t\r\n"
# What the libraries raise for corrupt, truncated, encrypted or deeply nested input.
PARSING_ERRORS = (ValueError, LookupError, RuntimeError, EOFError, ParseError, BadZipFile, zlib.error)


@dataclass
class Shape:
    properties: dict[str, Any]
    # The rings of every polygon, holes included, as lists of unchecked positions.
    rings: list[Any]


def get_list(value: Any) -> list[Any]:
    return value if isinstance(value, list) else []


def get_object(value: Any) -> dict[str, Any]:
    return value if isinstance(value, dict) else {}


def list_geojson_rings(geometry: dict[str, Any]) -> list[Any]:
    coordinates = get_list(geometry.get("coordinates"))
    match geometry.get("type"):
        case "Polygon":
            return coordinates
        case "MultiPolygon":
            return [ring for polygon in coordinates for ring in get_list(polygon)]
        case "GeometryCollection":
            members = get_list(geometry.get("geometries"))
            return [ring for member in members for ring in list_geojson_rings(get_object(member))]
    return []


def parse_geojson(content: bytes) -> list[Shape]:
    document = get_object(json.loads(content))
    features = [document] if document.get("type") == "Feature" else get_list(document.get("features"))
    return [
        Shape(get_object(feature.get("properties")), list_geojson_rings(get_object(feature.get("geometry"))))
        for feature in map(get_object, features)
    ]


def parse_placemark(placemark: Element) -> Shape:
    # KML forbids this, and each level would be searched again, which takes quadratic time.
    if placemark.find(".//{*}Placemark") is not None:
        raise ValueError("a Placemark contains another Placemark")
    properties = {tag: placemark.findtext(f"{{*}}{tag}") for tag in ("name", "description")}
    for data in placemark.iterfind(".//{*}Data"):
        properties.setdefault(data.get("name", ""), data.findtext("{*}value"))
    for data in placemark.iterfind(".//{*}SimpleData"):
        properties.setdefault(data.get("name", ""), data.text)
    rings = [
        [
            position.split(",")
            for position in re.sub(r" ?, ?", ",", " ".join((ring.text or "").split())).split()
        ]
        for ring in placemark.iterfind(".//{*}LinearRing/{*}coordinates")
    ]
    return Shape(properties, rings)


def parse_kml(content: bytes) -> list[Shape]:
    document = ElementTree.fromstring(content.lstrip())
    return [parse_placemark(placemark) for placemark in document.iterfind(".//{*}Placemark")]


def extract_kml(content: bytes) -> bytes:
    with ZipFile(BytesIO(content)) as archive:
        entry = next((entry for entry in archive.infolist() if entry.filename.lower().endswith(".kml")), None)
        if entry is None:
            raise ValueError("the archive holds no .kml file")
        if entry.file_size > MAX_UNPACKED_BYTES:
            message = f"The unpacked KML exceeds {MAX_UNPACKED_BYTES} bytes."
            raise ApiError(413, "body_too_large", message, {"limit": MAX_UNPACKED_BYTES})
        return read_member(archive, entry)


def parse_content(content: bytes) -> list[Shape]:
    if content.startswith(b"PK"):
        return parse_kml(extract_kml(content))
    return parse_kml(content) if content.lstrip(LEADING_BYTES).startswith(b"<") else parse_geojson(content)


def parse_shapes(base64: str) -> list[Shape]:
    try:
        shapes = parse_content(b64decode(base64))
    except PARSING_ERRORS as error:
        message = f"The file is not valid GeoJSON, KML or KMZ: {error}"
        raise ApiError(422, "territory_file_invalid", message) from error
    if not shapes:
        raise ApiError(422, "territory_file_empty", "The file holds no Feature or Placemark.")
    if len(shapes) > MAX_SHAPE_COUNT:
        message = f"The file holds {len(shapes)} shapes; the limit is {MAX_SHAPE_COUNT}."
        raise ApiError(422, "too_many_shapes", message, {"limit": MAX_SHAPE_COUNT})
    return shapes
