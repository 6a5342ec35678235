"""starlette-admin model views: a list, a detail page and a form for one table each."""
