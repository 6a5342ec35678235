pytest_plugins = [
    "tests.fixtures.application",
    "tests.fixtures.accounts",
    "tests.fixtures.sockets",
    "tests.fixtures.content",
    "tests.fixtures.community",
    "tests.fixtures.lessons",
    "tests.fixtures.chat",
    "tests.fixtures.back_office",
]
