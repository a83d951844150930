import base64
import io

import openpyxl

DEFAULT_OPTIONS = {"sheetName": None, "hasHeader": True, "overrides": [], "dateOrder": None}


def build_body(content, **options):
    data = content.encode() if isinstance(content, str) else content
    file = {"name": "upload", "base64": base64.b64encode(data).decode()}
    return {"file": file, "options": DEFAULT_OPTIONS | options}


def send_preview(device, content, kind="people", **options):
    return device.post(f"/imports/{kind}/preview", build_body(content, **options))


def get_preview(device, content, kind="people", **options):
    return send_preview(device, content, kind, **options).raise_for_status().json()


def import_file(device, content, kind="people", **options):
    device.post(f"/imports/{kind}", build_body(content, **options)).raise_for_status()


def list_names(preview):
    return [(row["firstName"], row["lastName"]) for row in preview["rows"] if row["status"] != "skipped"]


def list_outcomes(preview):
    return [row["reason"] or row["status"] for row in preview["rows"]]


def build_workbook(**rows_by_sheet_name):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
