"""Builds import files from rows, which are dictionaries with the same keys."""

import csv
from io import BytesIO, StringIO

from openpyxl import Workbook


def build_csv(*rows, delimiter=","):
    output = StringIO()
    writer = csv.DictWriter(output, rows[0], delimiter=delimiter, lineterminator="\n")
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue()


def build_workbook(*rows):
    workbook = Workbook()
    workbook.active.append(list(rows[0]))
    for row in rows:
        workbook.active.append(list(row.values()))
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
