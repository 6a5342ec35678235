"""The course as files: its YAML format, validation and import."""
