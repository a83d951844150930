import json
from io import BytesIO
from zipfile import ZIP_BZIP2, ZIP_DEFLATED, ZipFile

import pytest

from lampstand.archives import MAX_UNPACKED_BYTES
from lampstand.territories.labels import extract_labels
from tests.territories.builders import add_territory, build_ring, build_upload

KML = """<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
  <Placemark><name>7B</name><description><![CDATA[<b>Mühlenweg</b>]]></description>
    <Polygon><outerBoundaryIs><LinearRing>
      <coordinates>9,48,0 9.1,48,0
        9.1, 48.1, 0 9,48,0</coordinates>
    </LinearRing></outerBoundaryIs></Polygon>
  </Placemark>
  <Placemark><name>Car park</name><Point><coordinates>9,48</coordinates></Point></Placemark>
</Document></kml>"""


def build_feature(number, coordinates, geometry_type="Polygon"):
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "properties": {"number": number, "name": "Hillside"}, "geometry": geometry}


def build_geojson(*features):
    return json.dumps({"type": "FeatureCollection", "features": features})


def build_kmz(kml, compression=ZIP_DEFLATED):
    content = BytesIO()
    with ZipFile(content, "w", compression) as archive:
        archive.writestr("doc.kml", kml)
    return content.getvalue()


def preview_import(device, content):
    return device.post("/imports/territories/preview", build_upload(content)).json()


def list_outcomes(device, content):
    return [
        (item["number"], item["name"], item["rejection"]) for item in preview_import(device, content)["items"]
    ]


def test_kml_preview_lists_a_polygon_and_skips_a_point(elder):
    assert list_outcomes(elder, KML) == [("7B", "Mühlenweg", None), ("", "Car park", "territory_not_polygon")]


def test_kmz_gives_the_same_preview_as_its_kml(elder):
    assert preview_import(elder, build_kmz(KML)) == preview_import(elder, KML)


def test_kmz_that_unpacks_past_the_limit_is_refused(elder):
    assert preview_import(elder, build_kmz(KML.ljust(MAX_UNPACKED_BYTES + 1)))["code"] == "body_too_large"


def test_kmz_whose_compression_has_no_output_limit_is_refused(elder):
    assert preview_import(elder, build_kmz(KML, ZIP_BZIP2))["code"] == "territory_file_invalid"


def test_nested_placemarks_are_refused(elder):
    content = "<kml><Placemark><Placemark/></Placemark></kml>"

    assert preview_import(elder, content)["code"] == "territory_file_invalid"


def test_kml_number_is_read_from_extended_data(elder):
    extended_data = '<ExtendedData><Data name="Nummer"><value>31</value></Data></ExtendedData>'

    assert list_outcomes(elder, KML.replace("<name>7B</name>", extended_data))[0] == ("31", "Mühlenweg", None)


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_geojson_with_a_byte_order_mark_is_read(elder, encoding):
    content = build_geojson(build_feature(3, [build_ring()])).encode(encoding)

    assert list_outcomes(elder, content) == [("3", "Hillside", None)]


def test_preview_stores_nothing(elder):
    assert preview_import(elder, KML)["items"]

    assert elder.list_records("territories") == []


def test_import_stores_the_accepted_boundaries_without_altitudes(elder):
    elder.post("/imports/territories", build_upload(KML))

    (geometry,) = elder.list_records("territoryGeometries")
    assert geometry["polygon"]["coordinates"] == [[[9, 48], [9.1, 48], [9.1, 48.1], [9, 48]]]


@pytest.mark.parametrize(
    ("feature", "expected_rejection"),
    [
        (build_feature("2", [[build_ring(5)]], "MultiPolygon"), None),
        (build_feature("1", [build_ring(5)]), "territory_number_taken"),
        (build_feature(None, [build_ring(5)]), "territory_number_missing"),
        (build_feature("1" * 13, [build_ring(5)]), "territory_number_too_long"),
        (build_feature("2", [build_ring(0.5)]), "territory_overlap"),
        (build_feature("2", [build_ring(5)[:-1]]), "territory_open"),
        (build_feature("2", [[build_ring(5)], [build_ring(7)]], "MultiPolygon"), "territory_several_rings"),
        (build_feature("2", [[[391000, 5820000]] * 4]), "territory_invalid_coordinates"),
        (build_feature("2", [[[float("nan"), 1]] * 4]), "territory_invalid_coordinates"),
        (build_feature("2", [[["east", None]] * 4]), "territory_invalid_coordinates"),
        (build_feature("2", [[[1, 1]] * 1002]), "territory_too_many_vertices"),
        ("not a feature", "territory_not_polygon"),
    ],
)
def test_shape_is_checked_against_those_before_it(elder, feature, expected_rejection):
    content = build_geojson(build_feature("1", [build_ring()]), feature)

    assert preview_import(elder, content)["items"][1]["rejection"] == expected_rejection


def test_skipped_shape_names_the_stored_territory_that_it_overlaps(elder):
    add_territory(elder, "14")

    (item,) = preview_import(elder, build_geojson(build_feature("2", [build_ring()])))["items"]

    assert item["otherNumber"] == "14"


@pytest.mark.parametrize(
    "content",
    ["", "number;name", "<kml>", b"PK\x03\x04", "[" * 100_000, '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>'],
    ids=["empty", "csv", "truncated-kml", "truncated-kmz", "deep-nesting", "entity"],
)
def test_unreadable_file_is_refused(elder, content):
    assert preview_import(elder, content)["code"] == "territory_file_invalid"


def test_file_without_shapes_is_refused(elder):
    assert preview_import(elder, build_geojson())["code"] == "territory_file_empty"


def test_publisher_cannot_preview_an_import(publisher):
    assert preview_import(publisher, KML)["code"] == "forbidden"


@pytest.mark.parametrize(
    ("properties", "expected_labels"),
    [
        ({"Territory_Number": 14.0, "NAME": "Hillside"}, ("14", "Hillside")),
        ({"Número": "3", "nombre": "El Río"}, ("3", "El Río")),
        ({"name": "14 - Hillside"}, ("14", "Hillside")),
        ({"name": "Gebiet B-12"}, ("B-12", "B-12")),
        ({"name": "5th Avenue"}, ("", "5th Avenue")),
        ({"number": "3", "name": "12 Oaks"}, ("3", "12 Oaks")),
        ({"number": "3", "name": "Hill\x00side\n"}, ("3", "Hillside")),
    ],
)
def test_number_and_name_are_found_under_common_property_names(properties, expected_labels):
    assert extract_labels(properties) == expected_labels
