"""starlette-admin custom views: pages that are not one table's list or form."""
