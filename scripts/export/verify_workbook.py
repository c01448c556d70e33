"""Reads an exported workbook with openpyxl and compares every epitaph line with the input file.

Usage: python3 scripts/export/verify_workbook.py FILE WORKBOOK
"""

import json
import sys
import unicodedata

import openpyxl


def read_expected_lines(input_path):
    with open(input_path, encoding="utf-8") as input_file:
        entries = [json.loads(line) for line in input_file if line.strip()]
    return {entry["id"]: entry["lines"] for entry in entries}


def read_rows(workbook_path):
    headers, *rows = openpyxl.load_workbook(workbook_path)["Monuments"].values
    return [dict(zip(headers, row)) for row in rows]


def get_epitaph(row):
    return "".join(text or "" for header, text in row.items() if header.startswith("Epitaph"))


def format_epitaph(lines):
    numbered_lines = [f"{number} {line}" for number, line in enumerate(lines, 1)]
    return unicodedata.normalize("NFC", "\n".join(["[front]", *numbered_lines]))


def main(input_path, workbook_path):
    lines_by_id = read_expected_lines(input_path)
    rows = read_rows(workbook_path)
    differing_ids = [
        row["Plot"] for row in rows if get_epitaph(row) != format_epitaph(lines_by_id[row["Plot"]])
    ]
    line_count = sum(len(lines_by_id[row["Plot"]]) for row in rows)
    print(f"{len(rows)} rows, {line_count} lines, {len(differing_ids)} rows differ", *differing_ids)
    return 1 if differing_ids or not rows else 0


if __name__ == "__main__":
    sys.exit(main(*sys.argv[1:]) if len(sys.argv) == 3 else __doc__)
