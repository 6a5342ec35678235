"""Import and export of questions and schools, as CSV and XLSX."""
