"""The rules for what editors enter, in a form or in a spreadsheet."""
